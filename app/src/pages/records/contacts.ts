import type { Customer } from '@studio/core/customers/model';
import { formatPhone } from '@studio/core/customers/phones';
import { joinParts } from '@studio/core/wording';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import { Linking } from 'react-native';
import type { Tile } from '../../components/Tiles';
import { toast } from '../../components/toast';

export const contactLine = ({ phone, email }: Pick<Customer, 'phone' | 'email'>): string =>
  joinParts(phone && formatPhone(phone), email) || 'No phone or email';

function tile(label: string, icon: Tile['icon'], scheme: string, address: string | null | undefined): Tile {
  const open = (): void =>
    void Linking.openURL(`${scheme}:${address}`).catch(() =>
      toast(`No app on this device can reach ${address}`, { tone: 'danger' }),
    );
  return { label, icon, disabled: !address, onPress: open };
}

export const phoneTiles = (customer: Customer | undefined): Tile[] => [
  tile('Call', Call, 'tel', customer?.phone),
  tile('Text', Message, 'sms', customer?.phone),
];

export const emailTile = ({ email }: Customer): Tile =>
  tile('Email', Sms, 'mailto', email && email.split('@').map(encodeURIComponent).join('@'));
