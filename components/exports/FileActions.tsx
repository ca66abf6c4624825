import { Button } from '../../controls/Button';
import type { LocalFile } from '../../services/files';

interface Props {
  /** Nothing while it is being made. */
  file?: LocalFile;
  printable: boolean;
  grow: boolean;
  /** Hears what the system itself does not say. */
  onOutcome: (text?: string) => void;
}

export function FileActions({ file, printable, grow, onOutcome }: Props) {
  const button = (verb: 'share' | 'save' | 'print') => ({
    grow,
    disabled: !file,
    onPress: () =>
      file?.[verb]?.().then(
        place => onOutcome(place ? `Saved in ${place}` : undefined),
        () => onOutcome(`This device couldn't ${verb} the file. Try again.`),
      ),
  });
  return (
    <>
      {file?.share && (
        <Button {...button('share')} label="Share" icon="share-variant" />
      )}
      <Button
        {...button('save')}
        label="Save"
        icon="download"
        look={printable ? 'outlined' : 'filled'}
      />
      {printable && (
        <Button
          {...button('print')}
          label="Print"
          icon="printer"
          look="filled"
        />
      )}
    </>
  );
}
