import { LinearTransition } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../theme/metrics';

/** Reanimated skips layout animations under Reduce Motion. */
export const LAYOUT_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);
