import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../../hooks/useStore';
import { useStrings } from '../../../hooks/useStrings';
import { select } from '../../../store/thunks/browse';
import { space } from '../../../styles/metrics';
import type { Offer } from '../../../types/list';
import { Pill } from '../../common/Pill';

interface OfferPillsProps {
  offers: Offer[];
  isCentred?: boolean;
}

export const OfferPills: React.FC<OfferPillsProps> = ({
  offers,
  isCentred,
}) => {
  const strings = useStrings();
  const dispatch = useAppDispatch();

  return (
    <View style={[styles.pills, isCentred && styles.centred]}>
      {offers.map(({ reason, count, name, selection }, index) => (
        <Pill
          key={index}
          label={strings.offers[reason](count, name)}
          onPress={() => dispatch(select(selection))}
          testID="results-offer-pill"
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  centred: { alignSelf: 'stretch', justifyContent: 'center' },
});
