import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useStrings } from '../../../hooks/useStrings';
import { orderChosen } from '../../../store/browseSlice';
import { selectOrder } from '../../../store/selectors';
import { space } from '../../../styles/metrics';
import { LIST_ORDERS } from '../../../types/choices';
import { Pill } from '../../common/Pill';

export const OrderPills: React.FC = () => {
  const { list } = useStrings();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectOrder);

  return (
    <View style={styles.pills}>
      {LIST_ORDERS.map(order => (
        <Pill
          key={order}
          label={list.orders[order]}
          isSelected={order === chosen}
          onPress={() => dispatch(orderChosen(order))}
          testID={`results-order-${order}-pill`}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    columnGap: space.xs,
  },
});
