import { FadeIn } from 'react-native-reanimated';

import { durationsMs } from '@/design/motion';

/** For the bars and the suggestion list that appear above the input. */
export const enteringAnimation = FadeIn.duration(durationsMs.fast);
