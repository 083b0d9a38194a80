import { useAdapters, useSnackbar } from '../../hooks/contexts';
import IconButton from '../IconButton';

const CopySeedButton = ({ seed }) => {
  const { copyText } = useAdapters();
  const showSnackbar = useSnackbar();

  async function handlePress() {
    const isCopied = await copyText(seed).catch(() => false);
    showSnackbar({ message: isCopied ? 'Seed copied' : 'The seed could not be copied' });
  }

  return (
    <IconButton
      icon="copy-outline"
      size={20}
      label="Copy seed"
      disabled={seed === ''}
      onPress={handlePress}
    />
  );
};

export default CopySeedButton;
