import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Icon from '../../../components/controls/Icon';
import NotationView from '../../../components/typeset/NotationView';
import { plain } from '../../../utils/maths/notation/notation';
import { toolStrings } from '../../../utils/strings/graphTools';
import { useSession, useSessionState } from '../session/session';
import Chip from './Chip';
import { entriesOf, type ListedEntry } from './entryList';
import LineSample from './LineSample';
import EntryActions from './tools/EntryActions';
import FamilyPicker from './tools/FamilyPicker';
import MovePanel from './tools/MovePanel';
import { closeEntryActions, openTool, useTool } from './tools/openTool';
import PointPicker from './tools/PointPicker';
import ToolList from './tools/ToolList';

const PANELS = {
  add: <ToolList offersFamilies />,
  family: <FamilyPicker />,
  points: <PointPicker />,
  move: <MovePanel />,
};

/** A chip for each entry of the graph, and under them the tool that is open. */
export default function EntryChips(): ReactElement {
  const { preset, select } = useSession();
  const graph = useSessionState((state) => state.settled);
  const tool = useTool();
  const entries = entriesOf(graph);
  const isOpen = ({ kind, index }: ListedEntry): boolean =>
    tool?.kind === kind && 'index' in tool && tool.index === index;
  const isSelected = ({ kind, index }: ListedEntry): boolean =>
    kind === 'function' && index === graph.selected;
  const isAdding = tool !== null && !('index' in tool);

  // After Undo or a removal, an entry's index may be another's.
  const count = entries.length;
  useEffect(() => closeEntryActions(), [count, graph.selected]);
  useEffect(() => () => openTool(null), []);

  function tap(entry: ListedEntry): void {
    const { kind, index } = entry;
    if (kind === 'function' && !isSelected(entry)) select(index);
    else openTool(isOpen(entry) ? null : { kind, index });
  }

  return (
    <>
      {(preset === null || count > 1) && (
        <View testID="graph-entries" style={styles.row}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scroll}
            contentContainerStyle={styles.row}
          >
            {entries.map((entry) => (
              <Chip
                key={entry.kind + entry.index}
                aria-label={plain(entry.label)}
                accessibilityHint={
                  entry.kind !== 'function' || isSelected(entry) ? toolStrings.options : undefined
                }
                selected={isSelected(entry) || isOpen(entry)}
                onPress={() => tap(entry)}
              >
                {entry.kind === 'function' && <LineSample index={entry.index} />}
                <NotationView notation={entry.label} />
                {isSelected(entry) && <Icon name={isOpen(entry) ? 'chevron-up' : 'chevron-down'} size={16} />}
              </Chip>
            ))}
          </ScrollView>
          <Chip
            aria-label={toolStrings.add}
            selected={isAdding}
            onPress={() => openTool(isAdding ? null : { kind: 'add' })}
          >
            <Icon name={isAdding ? 'close' : 'plus'} size={20} />
          </Chip>
        </View>
      )}
      {tool && ('index' in tool ? <EntryActions {...tool} /> : PANELS[tool.kind])}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  scroll: { flexGrow: 0, flexShrink: 1 },
});
