import { NeedsAttentionPage } from '../../pages/sync/NeedsAttentionPage';
import { Stack } from '../stack';

export const syncScreens = <Stack.Screen name="NeedsAttention" component={NeedsAttentionPage} />;
