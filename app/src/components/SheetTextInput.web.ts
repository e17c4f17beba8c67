// The sheet's own input calls native focus methods that the web lacks.
export { TextInput as SheetTextInput } from 'react-native';
