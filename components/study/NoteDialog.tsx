import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Text } from 'react-native';

import type { Favourite } from '../../Types';
import { storableLine, storableText } from '../../utils/study/storableText';
import { editFavourite, NAME_LIMIT, NOTE_LIMIT } from '../../utils/stores/favouritesStore';
import { favouriteStrings } from '../../utils/strings/favourites';
import { storageStrings } from '../../utils/strings/storage';
import { typography } from '../../utils/theme';
import AlertText from '../controls/AlertText';
import Dialog from '../controls/Dialog';
import LimitedField from '../controls/LimitedField';

interface Props {
  favourite: Favourite;
  onClose: () => void;
}

/** Edits a favourite's note, and a graph's name. Typed text leaves only by being saved or discarded. */
export default function NoteDialog({ favourite, onClose }: Props): ReactElement {
  const [name, setName] = useState(favourite.name);
  const [note, setNote] = useState(favourite.note);
  const [stage, setStage] = useState<'editing' | 'failed' | 'leaving'>('editing');
  const edit = { name: storableLine(name), note: storableText(note) };
  const [nameLength, noteLength] = [[...edit.name].length, [...edit.note].length];
  const noteChanged = edit.note !== favourite.note;
  const changed = noteChanged || edit.name !== favourite.name;
  const isGraph = favourite.itemType === 'graph';
  usePreventRemove(changed, () => setStage('leaving'));

  async function save(): Promise<void> {
    if (nameLength > NAME_LIMIT || (noteChanged && noteLength > NOTE_LIMIT)) return;
    if (await editFavourite(favourite.itemType, favourite.itemId, edit)) onClose();
    else setStage('failed');
  }

  // The same dialog asks the question: iOS cannot present one modal while another is closing.
  if (stage === 'leaving') {
    return (
      <Dialog
        title={favouriteStrings.discardQuestion}
        cancelLabel={favouriteStrings.keepEditing}
        confirmLabel={favouriteStrings.discard}
        destructive
        onConfirm={onClose}
        onCancel={() => setStage('editing')}
      >
        <Text style={typography.body}>{favouriteStrings.discardEffect}</Text>
      </Dialog>
    );
  }
  return (
    <Dialog
      title={isGraph ? favouriteStrings.editNameAndNote : favouriteStrings.editNote}
      confirmLabel={favouriteStrings.save}
      onConfirm={save}
      onCancel={() => (changed ? setStage('leaving') : onClose())}
    >
      {isGraph && (
        <LimitedField
          label={favouriteStrings.name}
          placeholder={favouriteStrings.nameExample}
          limit={NAME_LIMIT}
          length={nameLength}
          value={name}
          onChangeText={setName}
          autoFocus
        />
      )}
      <LimitedField
        label={favouriteStrings.note}
        placeholder={favouriteStrings.noteExample}
        limit={NOTE_LIMIT}
        length={noteLength}
        value={note}
        onChangeText={setNote}
        autoFocus={!isGraph}
        multiline
      />
      {/* The store's toast is hidden behind a modal. */}
      {stage === 'failed' && <AlertText>{storageStrings.writeFailed}</AlertText>}
    </Dialog>
  );
}
