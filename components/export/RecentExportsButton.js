import { useNavigation } from '@react-navigation/native';

import IconButton from '../IconButton';

const RecentExportsButton = (buttonProps) => {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="time-outline"
      label="Recent exports"
      onPress={() => navigation.navigate('RecentExports')}
      {...buttonProps}
    />
  );
};

export default RecentExportsButton;
