import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { useStyles, useTheme } from '../../../hooks/useTheme';
import { font } from '../../../styles/fonts';
import { space } from '../../../styles/metrics';
import type { Theme } from '../../../styles/themes';
import type { Offer } from '../../../types/list';
import { Caption } from '../../common/Caption';
import { OfferPills } from './OfferPills';

interface ListMessageProps extends React.PropsWithChildren {
  Icon: typeof Search;
  message: string;
}

const ListMessage: React.FC<ListMessageProps> = ({
  Icon,
  message,
  children,
}) => {
  const theme = useTheme();
  const styles = useStyles(stylesFor);

  return (
    <View style={styles.box}>
      <Icon size={44} color={theme.quiet} />
      <Text style={styles.message}>{message}</Text>
      {children}
    </View>
  );
};

export const NoTeams: React.FC = () => {
  const { list } = useStrings();

  return (
    <ListMessage Icon={Users} message={list.noTeams}>
      <Caption isCentred>{list.noTeamsHint}</Caption>
    </ListMessage>
  );
};

interface NoMatchProps {
  query: string;
  offers: Offer[];
}

export const NoMatch: React.FC<NoMatchProps> = ({ query, offers }) => {
  const { list } = useStrings();

  return (
    <ListMessage Icon={Search} message={list.noMatch(query)}>
      <OfferPills offers={offers} isCentred />
    </ListMessage>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    box: { alignItems: 'center', gap: space.s, paddingTop: space.xl },
    message: {
      ...font.body,
      ...font.bold,
      maxWidth: '100%',
      textAlign: 'center',
      color: theme.text,
    },
  });
