import { toSafeFileName } from '../../utils/toSafeFileName';
import TextField from '../TextField';

/** The name of the exported file, without its extension. The hint shows it as it will be saved. */
const FileNameField = ({ value, extension, onChange }) => (
  <TextField
    label="File name"
    hint={`Saved as ${toSafeFileName(value, extension)}`}
    value={value}
    onChangeText={onChange}
    autoCorrect={false}
    returnKeyType="done"
  />
);

export default FileNameField;
