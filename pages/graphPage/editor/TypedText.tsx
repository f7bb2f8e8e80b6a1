import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import MathsPiece from '../../../components/typeset/MathsPiece';
import { BLANK, type Draft } from '../../../utils/maths/typing/draft';
import { caretPlace, lineLayout, type PlacedCell, WORDS_SCALE } from '../../../utils/maths/typing/typedLines';
import { colours } from '../../../utils/theme';
import { mathsOutlines, typesetLayout } from '../../../utils/typeset/liveMaths';
import type { FittedText } from './fitText';

interface Props {
  draft: Draft;
  fitted: FittedText;
}

export default function TypedText({ draft, fitted }: Props): ReactElement {
  const { size, lineHeight, top, firstLine, lines } = fitted;
  const cells = fitted.cells.filter(({ line }) => line >= firstLine && line < firstLine + lines);
  const boxOf = ({ line, x, width = 0 }: { line: number; x: number; width?: number }): ViewStyle => ({
    position: 'absolute',
    left: (x * size) / 1000,
    top: top + (line - firstLine) * lineHeight,
    width: (width * size) / 1000,
    height: lineHeight,
  });
  const isSelected = ({ start }: PlacedCell): boolean => start >= draft.from && start < draft.to;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {cells.map((cell) => {
        if (cell.shown === BLANK)
          return (
            <View key={cell.start} style={[boxOf(cell), styles.blank, isSelected(cell) && styles.current]} />
          );
        return isSelected(cell) && <View key={cell.start} style={[boxOf(cell), styles.selected]} />;
      })}
      {[...new Set(cells.map(({ line }) => line))].map((line) => (
        <View key={line} style={boxOf({ line, x: 0 })}>
          <MathsPiece
            typeset={typesetLayout(lineLayout(cells.filter((cell) => cell.line === line)))}
            outlines={mathsOutlines}
            size={size}
            colour={colours.ink}
          />
        </View>
      ))}
      {cells
        .filter(({ layout, shown }) => !layout && shown !== BLANK)
        .map((cell) => (
          <View key={cell.start} style={[boxOf({ ...cell, width: 2 * cell.width }), styles.words]}>
            <Text
              allowFontScaling={false}
              style={{ fontSize: size * WORDS_SCALE, lineHeight, color: colours.ink }}
            >
              {cell.shown}
            </Text>
          </View>
        ))}
      {draft.from === draft.to && (
        <View style={[boxOf(caretPlace(fitted.cells, draft.from)), styles.caret]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { borderWidth: 1, borderColor: colours.muted, borderRadius: 3, transform: [{ scale: 0.85 }] },
  current: { borderWidth: 2, borderColor: colours.primary, backgroundColor: colours.pale },
  // Its box has room to spare, since the system font's width is only estimated.
  words: { alignItems: 'flex-start' },
  selected: { backgroundColor: colours.pale },
  caret: { width: 2, marginLeft: -1, backgroundColor: colours.primary },
});
