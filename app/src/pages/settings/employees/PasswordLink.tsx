import { onServer } from '@studio/core/auth/serverAddress';
import { createPasswordLink } from '@studio/core/users/api';
import type { User } from '@studio/core/users/model';
import { setStringAsync } from 'expo-clipboard';
import Link from 'iconsax-react-nativejs/dist/esm/Link';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { toast } from '../../../components/toast';
import { Txt } from '../../../components/Txt';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useAction } from '../../../hooks/useAction';
import { submit } from '../../../redux/writes';
import { colors } from '../../../theme/colors';

const INVITE = { make: 'New invite link', title: 'Invite link', lasts: '7 days' };
const RESET = { make: 'Reset password', title: 'Password reset link', lasts: '24 hours' };

export type PasswordLinkProps = {
  user: User;
  /** The link that came with a new account. */ firstLink?: string;
};

/** Makes and shows the single-use link with which a colleague chooses a password. */
export function PasswordLink({ user, firstLink }: PasswordLinkProps): ReactElement {
  const dispatch = useAppDispatch();
  const server = useAppSelector((state) => state.session.server);
  const [madeLink, setMadeLink] = useState<string>();
  const { busy, run } = useAction();
  const [wording] = useState(user.joinedAt ? RESET : INVITE);
  const link = madeLink ?? firstLink;

  async function make(): Promise<void> {
    const { inviteUrl } = await dispatch(submit(createPasswordLink, { params: { id: user.id } }));
    setMadeLink(inviteUrl);
  }

  async function copy(url: string): Promise<void> {
    if (await setStringAsync(url)) toast('Link copied');
    else toast('Could not copy. Select the link and copy it by hand.', { tone: 'danger' });
  }

  if (!link)
    return <Button label={wording.make} kind="secondary" icon={Link} busy={busy} onPress={() => run(make)} />;
  const url = onServer(server, link);
  return (
    <Card>
      <Txt kind="strong">{wording.title}</Txt>
      <Txt kind="secondary">
        Send this link to {user.name}, who chooses a password with it. It works once, within {wording.lasts}.
      </Txt>
      <Txt kind="secondary" color={colors.accentText} selectable>
        {url}
      </Txt>
      <Chip selected label="Copy link" onPress={() => run(() => copy(url))} />
    </Card>
  );
}
