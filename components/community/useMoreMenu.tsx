import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { MenuRow } from '../../controls/MenuRow';
import { Sheet } from '../../controls/Sheet';
import type { Source } from '../../model/community/records';
import { useSignedIn } from '../account/useSignedIn';
import { useChange } from './queries';
import { ReportSheet } from './ReportSheet';

/** What can be done about someone else's dashboard. Its screen renders `sheets`. */
export function useMoreMenu(source: Source) {
  const { notices } = useServices();
  const navigation = useNavigation();
  const signedIn = useSignedIn();
  const hiding = useChange('hideAuthor', 'hidden');
  const forgetting = useChange('forgetLesson', 'lessons');
  const [shown, setShown] = useState<'menu' | 'report'>();
  const close = () => setShown(undefined);

  const choosing = (action: () => void) => () => {
    close();
    signedIn(action);
  };
  const thenLeave = (text: string) => ({
    onSuccess() {
      notices.post({ text });
      navigation.goBack();
    },
  });
  const hide = () => hiding.mutate(source, thenLeave('Author hidden'));

  const sheets = (
    <>
      <ReportSheet source={source} open={shown === 'report'} onClose={close} />
      {shown === 'menu' && (
        <Sheet title="More" onClose={close}>
          {'token' in source && (
            <MenuRow
              icon="link-off"
              label="Remove from Home"
              detail="The link still opens it."
              onPress={choosing(() =>
                forgetting.mutate(source, thenLeave('Lesson removed')),
              )}
            />
          )}
          <MenuRow
            icon="flag"
            label="Report this dashboard"
            detail="A moderator will look at it."
            onPress={choosing(() => setShown('report'))}
          />
          <MenuRow
            icon="account-off"
            label="Hide this author"
            detail="Community stops showing you their dashboards."
            onPress={choosing(hide)}
          />
        </Sheet>
      )}
    </>
  );
  return { open: () => setShown('menu'), sheets };
}
