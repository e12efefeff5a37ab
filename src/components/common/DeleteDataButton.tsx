import React from 'react';
import { StyleSheet, Text } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { useStyles } from '../../hooks/useTheme';
import { deleteData } from '../../store/thunks/deleteData';
import { font } from '../../styles/fonts';
import type { Theme } from '../../styles/themes';
import { Banner } from './Banner';
import { Touchable } from './Touchable';

interface DeleteDataButtonProps {
  onDeleted?: () => void;
  testID: string;
}

export const DeleteDataButton: React.FC<DeleteDataButtonProps> = ({
  onDeleted,
  testID,
}) => {
  const strings = useStrings();
  const styles = useStyles(stylesFor);
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => state.disk.deleteFailed);

  const askAndDelete = async () => {
    if (await dispatch(deleteData())) {
      onDeleted?.();
    }
  };

  return (
    <>
      <Touchable
        aria-label={strings.data.delete}
        onPress={askAndDelete}
        testID={testID}
      >
        <Text style={styles.label}>{strings.data.delete}</Text>
      </Touchable>
      {hasFailed && <Banner tone="error" message={strings.errors.notDeleted} />}
    </>
  );
};

const stylesFor = (theme: Theme) =>
  StyleSheet.create({
    label: {
      ...font.body,
      ...font.bold,
      textAlign: 'center',
      color: theme.danger,
    },
  });
