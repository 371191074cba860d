import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { loadData } from '../../store/persistence/loadData';
import { useStore } from '../../store/storeContext';

// After a failed read, iOS returns null for that key until the process restarts.
const FAILURE_MESSAGE =
  'Still no luck. Close Keeper completely, or restart the phone, then open it again.';

export function RetryLoadButton(): ReactElement {
  const store = useStore();
  const [status, setStatus] = useState<'idle' | 'loading' | 'failed'>('idle');
  useAnnouncement(status === 'failed' ? FAILURE_MESSAGE : null);

  async function retryLoad(): Promise<void> {
    setStatus('loading');
    await loadData(store);
    setStatus(store.state.loadStatus === 'ready' ? 'idle' : 'failed');
  }

  return (
    <>
      <Button
        title="Try again"
        isDisabled={status === 'loading'}
        onPress={() => void retryLoad()}
      />
      {status === 'failed' && (
        <Text variant="secondary" color="warning" role="alert" isCentered>
          {FAILURE_MESSAGE}
        </Text>
      )}
    </>
  );
}
