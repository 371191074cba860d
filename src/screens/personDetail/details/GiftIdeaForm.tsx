import { valibotResolver } from '@hookform/resolvers/valibot';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as v from 'valibot';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { useSheetCloseGuard } from '../../../components/overlays/sheetContext';
import { SheetFormActions } from '../../../components/overlays/SheetFormActions';
import { type GiftIdea, giftIdeaSchema } from '../../../domain/people/person';
import { PERSON_LIMITS } from '../../../domain/people/personLimits';
import {
  addGiftIdea,
  deleteGiftIdea,
  markGiftAsGiven,
  updateGiftIdea,
} from '../../../store/actions/giftIdeas';
import { useStore } from '../../../store/storeContext';

const formSchema = v.omit(giftIdeaSchema, ['id']);

interface GiftIdeaFormProps {
  personId: string;
  /** Omit it to add a gift idea. */
  giftIdea?: GiftIdea;
  onClose: () => void;
}

export function GiftIdeaForm({ personId, giftIdea, onClose }: GiftIdeaFormProps): ReactElement {
  const store = useStore();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { title: giftIdea?.title ?? '' },
  });
  useSheetCloseGuard(formState.isDirty);

  const submitForm = handleSubmit(({ title }) => {
    if (giftIdea) updateGiftIdea(store, personId, { id: giftIdea.id, title });
    else addGiftIdea(store, personId, title);
    onClose();
  });
  const submitAsGiven = handleSubmit(({ title }) => {
    if (giftIdea) markGiftAsGiven(store, personId, { id: giftIdea.id, title });
    onClose();
  });

  return (
    <>
      <Controller
        control={control}
        name="title"
        render={({ field, fieldState }) => (
          <TextField
            label="Idea"
            placeholder="A book, tickets…"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            characterLimit={PERSON_LIMITS.giftIdeaLength}
            autoFocus={!giftIdea}
            enterKeyHint="done"
            onSubmitEditing={() => void submitForm()}
          />
        )}
      />
      {giftIdea && (
        <Button
          title="Mark as given"
          icon={Gift}
          variant="tonal"
          onPress={() => void submitAsGiven()}
        />
      )}
      <SheetFormActions
        onSave={() => void submitForm()}
        deleteLabel="Delete gift idea"
        onDelete={
          giftIdea &&
          (() => {
            onClose();
            deleteGiftIdea(store, personId, giftIdea.id);
          })
        }
      />
    </>
  );
}
