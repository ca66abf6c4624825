import { useServices } from '../../contexts/services';
import { Button } from '../../controls/Button';
import type { LocalFile } from '../../services/files';

interface Props {
  /** Nothing while it is being made. */
  file?: LocalFile;
  printable: boolean;
  grow: boolean;
}

export function FileActions({ file, printable, grow }: Props) {
  const { post, report } = useServices().notices;
  const common = { grow, disabled: !file };
  const save = () =>
    file
      ?.save()
      .then(place => place && post({ text: `Saved in ${place}` }), report);
  return (
    <>
      {file?.share && (
        <Button
          {...common}
          label="Share"
          icon="share-variant"
          onPress={() => file.share?.().catch(report)}
        />
      )}
      <Button
        {...common}
        label="Save"
        icon="download"
        look={printable ? 'outlined' : 'filled'}
        onPress={save}
      />
      {printable && (
        <Button
          {...common}
          label="Print"
          icon="printer"
          look="filled"
          onPress={() => file?.print().catch(report)}
        />
      )}
    </>
  );
}
