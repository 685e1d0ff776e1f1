import { chooseScreenOn, useScreenStore } from '../../stores/screenStore';
import { noticeOutcome } from '../noticeOutcome';

export function useScreenChoice(): { staysOn: boolean; isPossible: boolean; choose: (staysOn: boolean) => void } {
  return { ...useScreenStore(), choose: (staysOn) => noticeOutcome(chooseScreenOn(staysOn)) };
}
