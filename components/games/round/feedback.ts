import type { IconName } from '../../../controls/Icon';
import type { Paint } from '../../../Palette';
import { triesOf, type Answer, type Round } from '../../../reducers/round';
import { pitchIn } from '../../../widgets/drill';

interface Feedback {
  icon: IconName;
  tone: Paint;
  text: string;
}

export function feedbackOn(
  round: Round,
  { place, pitch, verdict }: Answer,
  nameOf: (pitch: number) => string,
): Feedback {
  const note = nameOf(pitchIn(round.drill, place));
  const finding = round.game === 'find-the-note';
  const aside = { icon: 'information-outline', tone: 'inkMuted' } as const;
  switch (verdict) {
    case 'right': {
      const cleared = finding && triesOf(round).length === 0;
      const text = cleared
        ? `Every ${note} found. Next note!`
        : `Right, that was ${note}`;
      return { icon: 'check-circle', tone: 'success', text };
    }
    case 'wrong': {
      const text = `${finding ? 'That' : 'The last one'} was ${note}, not ${nameOf(pitch)}`;
      return { icon: 'close-circle', tone: 'danger', text };
    }
    case 'again':
      return { ...aside, text: 'Already counted' };
    case 'outside':
      return { ...aside, text: `${note} too, but outside this drill` };
  }
}
