import React, { useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useRoom } from '../../../hooks/useRoom';
import { useStrings } from '../../../hooks/useStrings';
import { useStyles } from '../../../hooks/useTheme';
import { font, TITLE_MAX_SCALE } from '../../../styles/fonts';
import type { Theme } from '../../../styles/themes';
import type { DetailFacts } from '../../../utils/detailFacts';
import { memberName } from '../../../utils/teamNames';
import { Caption } from '../../common/Caption';
import { MemberHeading } from './MemberHeading';
import { RetiredNote } from './RetiredNote';
import { SplitCell } from './SplitCell';
import { CELL_PADDING, tableLayout } from './tableLayout';

type SplitTableProps = Pick<DetailFacts, 'checkpoints' | 'places' | 'columns'>;

/** A fixed column of checkpoints, and beside it the members, which can scroll. */
export const SplitTable: React.FC<SplitTableProps> = ({
  checkpoints,
  places,
  columns,
}) => {
  const { details } = useStrings();
  const styles = useStyles(stylesFor);
  const layout = tableLayout(useRoom(), columns.length);

  // A long checkpoint name wraps, and the times beside it must grow to match.
  const [tallRows, setTallRows] = useState<Record<number, number>>({});
  const heightOf = (row: number) => tallRows[row] ?? layout.rowHeight;
  const noteHeight = (row: number, height: number) => {
    if (Math.abs(height - heightOf(row)) >= 1) {
      setTallRows(rows => ({ ...rows, [row]: height }));
    }
  };

  return (
    <View testID="results-split-table">
      {layout.scrolls && <Caption>{details.moreMembers}</Caption>}
      <View style={styles.row}>
        <View style={styles.names}>
          <View style={styles.corner}>
            <Text
              maxFontSizeMultiplier={TITLE_MAX_SCALE}
              style={styles.cornerText}
            >
              {details.checkpoint}
            </Text>
          </View>
          {checkpoints.map(({ id, name }, row) => (
            <View
              key={id}
              accessible
              onLayout={event =>
                noteHeight(row, event.nativeEvent.layout.height)
              }
              style={[styles.nameCell, { minHeight: layout.rowHeight }]}
            >
              <Text style={styles.name}>{name}</Text>
              {places[row] !== undefined && (
                <Caption>{details.place(places[row])}</Caption>
              )}
            </View>
          ))}
        </View>
        <ScrollView
          horizontal
          scrollEnabled={layout.scrolls}
          snapToInterval={layout.columnWidth}
          decelerationRate="fast"
          style={[styles.members, { width: layout.columnsWidth }]}
          testID="results-members-scroll"
        >
          <View>
            <View style={styles.headings}>
              {columns.map(({ member }, column) => (
                <MemberHeading
                  key={column}
                  member={member}
                  width={layout.columnWidth}
                />
              ))}
            </View>
            {checkpoints.map(({ id, name }, row) => (
              <View key={id} style={[styles.row, { height: heightOf(row) }]}>
                {columns.map(({ member, splits }, column) => (
                  <SplitCell
                    key={column}
                    subject={`${memberName(member)}, ${name}`}
                    split={splits[row]}
                    width={layout.columnWidth}
                  />
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
      {columns.map(
        ({ member, dnfUnderTable }, column) =>
          dnfUnderTable && <RetiredNote key={column} member={member} />,
      )}
    </View>
  );
};

const stylesFor = (theme: Theme) => {
  const rule = {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border,
  };
  return StyleSheet.create({
    row: { ...rule, flexDirection: 'row' },
    names: { flex: 1 },
    members: { flexGrow: 0, flexShrink: 0 },
    // Both headings grow to the taller one, which keeps the rows below level.
    corner: { flexGrow: 1, justifyContent: 'center' },
    headings: { flexGrow: 1, flexDirection: 'row' },
    cornerText: { ...font.detail, color: theme.quiet },
    nameCell: {
      ...rule,
      justifyContent: 'center',
      paddingVertical: CELL_PADDING,
    },
    name: { ...font.detail, color: theme.text },
  });
};
