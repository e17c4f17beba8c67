import { onServer } from '@studio/core/auth/serverAddress';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import { IconWell } from '../../../components/IconWell';
import { useStudio } from '../../../hooks/copy';
import { useAppSelector } from '../../../hooks/store';
import { radius } from '../../../theme/metrics';

/** The studio's logo, or an icon while there is none or it cannot be loaded. */
export function StudioLogo({ side }: { side: number }): ReactElement {
  const { logoUrl } = useStudio();
  const server = useAppSelector((state) => state.session.server);
  const [failedUrl, setFailedUrl] = useState<string>();
  if (!logoUrl || logoUrl === failedUrl) return <IconWell icon={Shop} side={side} />;
  return (
    <Image
      aria-hidden
      source={{ uri: onServer(server, logoUrl) }}
      resizeMode="contain"
      onError={() => setFailedUrl(logoUrl)}
      style={{ width: side, height: side, borderRadius: radius.well }}
    />
  );
}
