import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { space, spread } from '../../../styles/metrics';
import { Heading } from '../../common/Heading';

interface SectionHeadingProps extends React.PropsWithChildren {
  section: 'pinned' | 'allTeams';
}

export const SectionHeading: React.FC<SectionHeadingProps> = ({
  section,
  children,
}) => {
  const { list } = useStrings();

  return (
    <View style={styles.line}>
      <Heading kind="section">{list[section]}</Heading>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { ...spread, paddingBottom: space.xs },
});
