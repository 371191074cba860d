import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';

import type { ContactChannel } from '../../domain/contact/createContactUrl';

export const CONTACT_CHANNELS: Record<ContactChannel, { title: string; icon: LucideIcon }> = {
  call: { title: 'Call', icon: Phone },
  message: { title: 'Message', icon: MessageCircle },
  email: { title: 'Email', icon: Mail },
};
