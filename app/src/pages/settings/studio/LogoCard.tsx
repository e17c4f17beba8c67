import { removeLogo, uploadLogo } from '@studio/core/studios/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { confirm } from '../../../components/confirm';
import { toast } from '../../../components/toast';
import { useStudio } from '../../../hooks/copy';
import { useAppDispatch } from '../../../hooks/store';
import { useAction } from '../../../hooks/useAction';
import { pickPicture } from '../../../infrastructure/pickPicture';
import { submit } from '../../../redux/writes';
import { layout } from '../../../theme/metrics';
import { StudioLogo } from './StudioLogo';

const UPLOAD_TIMEOUT = 120_000;

export function LogoCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { logoUrl } = useStudio();
  const { busy, run } = useAction();

  async function choose(): Promise<void> {
    const form = await pickPicture();
    if (!form) return;
    await dispatch(submit(uploadLogo, {}, { form, timeout: UPLOAD_TIMEOUT }));
    toast('Logo saved');
  }

  async function remove(): Promise<void> {
    if (await confirm({ title: 'Remove the logo?', confirmLabel: 'Remove', danger: true }))
      await dispatch(submit(removeLogo, {}));
  }

  return (
    <Card style={layout.row}>
      <StudioLogo side={64} />
      <View style={[layout.fill, layout.wrap]}>
        <Chip label={logoUrl ? 'Change logo' : 'Add logo'} disabled={busy} onPress={() => run(choose)} />
        {logoUrl ? <Chip label="Remove logo" disabled={busy} onPress={() => run(remove)} /> : null}
      </View>
    </Card>
  );
}
