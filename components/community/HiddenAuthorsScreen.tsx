import { Button } from '../../controls/Button';
import { Column, Screen } from '../../controls/Screen';
import { Empty } from '../../controls/States';
import { Body, Detail, Fill, Line } from '../../Elements';
import type { Author } from '../../model/community/records';
import { Awaiting } from './Awaiting';
import { useChange } from './queries';
import { useHiddenAuthors } from './useHiddenAuthors';

function HiddenAuthor({ authorId, authorName }: Author) {
  const show = useChange('showAuthor', 'hidden');
  return (
    <Line>
      <Fill>
        <Body>{authorName}</Body>
      </Fill>
      <Button
        label="Show again"
        aria-label={`Show again: ${authorName}`}
        icon="eye"
        busy={show.isPending}
        onPress={() => show.mutate({ authorId })}
      />
    </Line>
  );
}

export default function HiddenAuthorsScreen() {
  const query = useHiddenAuthors();
  const authors = query.data;
  return (
    <Screen title="Hidden authors">
      {!authors && <Awaiting query={query} name="This list" />}
      {authors?.length === 0 && (
        <Empty
          icon="account"
          title="Nobody is hidden"
          text="To hide an author, open one of their dashboards and choose More."
        />
      )}
      {authors?.length ? (
        <Column>
          <Detail>
            Community doesn't show you their dashboards. They are not told.
          </Detail>
          {authors.map(author => (
            <HiddenAuthor key={author.authorId} {...author} />
          ))}
        </Column>
      ) : null}
    </Screen>
  );
}
