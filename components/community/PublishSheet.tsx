import { useState } from 'react';
import { useDispatch } from '../../contexts/draft';
import { useAccount } from '../../contexts/session';
import { useKeptForm } from '../../contexts/unapplied';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { Labelled } from '../../controls/Labelled';
import { TextField } from '../../controls/TextField';
import { Detail, Line } from '../../Elements';
import {
  publishRefusal,
  splitTags,
  suggestedTags,
  tagsSchema,
} from '../../model/community/publishing';
import { BLANK, titleRefusal } from '../../model/content';
import type { ToolSheetProps } from '../editor/tool';
import { useTyping } from '../fields/useTyping';
import { AccessSheet, type AccessProps } from './AccessSheet';
import { Failure } from './Failure';
import { InstrumentToggles, isInstrument } from './InstrumentToggles';
import { PaidButton } from './PaidButton';
import { useAccessChange } from './useAccess';

/** Names an untitled dashboard without leaving the sheet. */
function TitleInput({ title }: { title: string }) {
  const dispatch = useDispatch();
  const { text, refusal, type } = useTyping(
    title === BLANK.title ? '' : title,
    typed => titleRefusal(typed.trim() || BLANK.title),
    typed =>
      dispatch({
        type: 'rename',
        title: typed.trim() ? typed : BLANK.title,
        run: 'title',
      }),
  );
  return (
    <TextField label="Title" value={text} error={refusal} onChangeText={type} />
  );
}

function PublishForm({ id, content, access, onClose }: AccessProps) {
  const { published } = access;
  const name = useAccount()?.displayName;
  const publish = useAccessChange('publish', id);
  const unpublish = useAccessChange('unpublish', id);

  const first =
    published || access.tags.length > 0 ? access.tags : suggestedTags(content);
  const [untitled] = useState(content.title === BLANK.title);
  const [{ instruments, typed }, change] = useKeptForm('publish', {
    instruments: first.filter(isInstrument),
    typed: first.filter(tag => !isInstrument(tag)).join(', '),
  });
  const tags = tagsSchema.safeParse([...instruments, ...splitTags(typed)]);
  const refusal = publishRefusal(content);
  const upToDate = published && tags.data?.join() === access.tags.join();

  return (
    <>
      {published && (
        <Callout
          tone="success"
          text="Published. Anyone can find it in Community."
        />
      )}
      {untitled && <TitleInput title={content.title} />}
      <Labelled label="Instruments">
        <Line $wrap>
          <InstrumentToggles
            isOn={tag => instruments.includes(tag)}
            onChange={(tag, on) =>
              change({
                instruments: instruments
                  .filter(one => one !== tag)
                  .concat(on ? tag : []),
              })
            }
          />
        </Line>
      </Labelled>
      <TextField
        label="Other tags"
        placeholder="blues, beginner"
        autoCapitalize="none"
        value={typed}
        error={tags.error?.issues[0].message}
        onChangeText={text => change({ typed: text })}
      />
      <Labelled label={published ? 'What is public' : 'What becomes public'}>
        <Detail>
          The title, the tags, every widget with its notes and links, and your
          display name, {name}. Later edits show too. Anyone can make a copy,
          which stays theirs if you unpublish. Your email address and version
          history stay private.
        </Detail>
      </Labelled>
      {refusal && <Callout tone="caution" text={refusal} />}
      <Failure error={publish.error} />
      {!upToDate && (
        <PaidButton
          feature="publish"
          label={published ? 'Save tags' : 'Publish'}
          icon={published ? 'check' : 'earth'}
          disabled={Boolean(refusal ?? tags.error)}
          busy={publish.isPending}
          onPress={() => tags.data && publish.mutate({ id, tags: tags.data })}
          onClose={onClose}
        />
      )}
      <Failure error={unpublish.error} />
      {published && (
        <Button
          label="Unpublish"
          icon="eye-off"
          look="danger"
          busy={unpublish.isPending}
          onPress={() => unpublish.mutate({ id })}
        />
      )}
    </>
  );
}

export default function PublishSheet(props: ToolSheetProps) {
  return <AccessSheet title="Publish" Form={PublishForm} {...props} />;
}
