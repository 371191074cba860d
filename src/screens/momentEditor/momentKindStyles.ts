import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Plane from 'lucide-react-native/icons/plane';

import type { MomentKind } from '../../domain/moments/moment';
import type { TintName } from '../../theme/tints';

interface MomentKindStyle {
  icon: LucideIcon;
  /** Neutral when omitted. */
  tint?: TintName;
  titlePlaceholder: string;
}

export const MOMENT_KIND_STYLES: Record<MomentKind, MomentKindStyle> = {
  Meeting: { icon: Coffee, tint: 'orange', titlePlaceholder: 'Where was it?' },
  Call: { icon: Phone, tint: 'blue', titlePlaceholder: 'What about?' },
  Message: { icon: MessageCircle, tint: 'purple', titlePlaceholder: 'What about?' },
  Trip: { icon: Plane, tint: 'teal', titlePlaceholder: 'Where to?' },
  Milestone: { icon: Flag, tint: 'yellow', titlePlaceholder: 'What’s new?' },
  Other: { icon: Ellipsis, titlePlaceholder: 'What happened?' },
  Contact: { icon: Check, tint: 'green', titlePlaceholder: 'What about?' },
};
