import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TopBar } from '../../components/layout/TopBar';
import { usePhotoUri } from '../../components/photoUriContext';
import { StatusView } from '../../components/StatusView';
import { useStoreState } from '../../store/storeContext';
import type { ScreenProps } from '../routes';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { personId } = route.params;
  const person = useStoreState(({ data }) => data.people.get(personId));
  const uri = usePhotoUri(person?.photoUri ?? null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  return (
    <Screen>
      <TopBar backButton="close" title={person?.name} onBack={navigation.goBack} />
      {person && uri !== null && !hasLoadFailed ? (
        <ZoomablePhoto
          uri={uri}
          label={`Photo of ${person.name}`}
          onError={() => setHasLoadFailed(true)}
        />
      ) : (
        <ScrollContent>
          <StatusView
            icon={ImageOff}
            title="This photo is missing"
            message="Its file is no longer on this phone."
          >
            {person && (
              <Button
                title="Choose another photo"
                onPress={() => navigation.replace('PersonEditor', { personId })}
              />
            )}
          </StatusView>
        </ScrollContent>
      )}
    </Screen>
  );
}
