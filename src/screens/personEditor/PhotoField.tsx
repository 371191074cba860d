import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, type AvatarPerson } from '../../components/Avatar';
import { IconBadge } from '../../components/IconBadge';
import { Notice } from '../../components/Notice';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { openSystemSettings } from '../../store/actions/openSystemSettings';
import { useStore } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { getTintNameForId } from '../../theme/tints';
import type { PhotoPicking, PhotoStatus } from './usePhotoPicking';

const AVATAR_SIZE = 88;

const ERROR_MESSAGES: Partial<Record<PhotoStatus, string>> = {
  cameraDenied: 'Keeper isn’t allowed to use the camera. You can still save without a photo.',
  galleryDenied: 'Keeper isn’t allowed to open your photos. You can still save without a photo.',
  failed: 'That photo couldn’t be added. Try another one, or free up some space.',
};

interface PhotoFieldProps {
  person: AvatarPerson;
  picking: PhotoPicking;
  onRemove: () => void;
}

export function PhotoField({ person, picking, onRemove }: PhotoFieldProps): ReactElement {
  const store = useStore();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { status, pickPhoto } = picking;
  const errorMessage = ERROR_MESSAGES[status];
  const title = person.photoUri ? 'Change photo' : 'Add photo';
  useAnnouncement(errorMessage);

  const actions: SheetAction[] = [
    { title: 'Choose from gallery', icon: ImageIcon, onPress: () => pickPhoto('gallery') },
    { title: 'Take a photo', icon: Camera, onPress: () => pickPhoto('camera') },
  ];
  if (person.photoUri)
    actions.push({ title: 'Remove photo', icon: Trash, isDestructive: true, onPress: onRemove });

  return (
    <View style={styles.container}>
      <Touchable
        label={title}
        disabled={status === 'saving'}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      >
        {person.photoUri || person.name.trim() ? (
          <Avatar person={person} size={AVATAR_SIZE} />
        ) : (
          <IconBadge icon={Camera} tint={getTintNameForId(person.id)} size={AVATAR_SIZE} />
        )}
        <Text variant="secondaryStrong" color="accent">
          {status === 'saving' ? 'Adding photo…' : title}
        </Text>
      </Touchable>
      {errorMessage && (
        <Notice
          icon={status === 'cameraDenied' ? CameraOff : ImageOff}
          message={errorMessage}
          action={
            status === 'failed'
              ? undefined
              : { title: 'Open settings', onPress: () => void openSystemSettings(store) }
          }
        />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        title="Photo"
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
});
