import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams } from '../routes/params';

export type Navigation = NativeStackNavigationProp<StackParams>;
export type PageProps<Name extends keyof StackParams> = { route: { params: StackParams[Name] } };

export const useNav = (): Navigation => useNavigation<Navigation>();
