import { isUndelivered, type InvitationView, type RequestDetail } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Badges } from '@/components/ui/Badge';
import { LinkButton } from '@/components/ui/Button';
import { Divided } from '@/components/ui/Card';
import { MoreButton, Row, SpaceBetween } from '@/components/ui/Row';
import type { TonedIcon } from '@/components/ui/status-icons';
import { Note, Text } from '@/components/ui/Text';
import { useOnline } from '@/context/online';
import { dotted, showAge, showShortDay } from '@/i18n/format';
import { InvitationMenu } from './InvitationMenu';
import { currentInvitations } from './invited-suppliers';
import { InviteSheet } from './InviteSheet';

function stateOf({ status, mail, awaited }: InvitationView) {
  if (status !== 'invited') return status;
  if (mail !== 'sent') return mail;
  return awaited ? status : 'silent';
}

const STATE_ICONS: Record<ReturnType<typeof stateOf>, TonedIcon> = {
  sending: { icon: 'email-fast-outline', tone: 'blue' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
  unconfirmed: { icon: 'help', tone: 'amber' },
  invited: { icon: 'clock-outline', tone: 'amber' },
  quoted: { icon: 'check', tone: 'green' },
  declined: { icon: 'close', tone: 'grey' },
  revoked: { icon: 'link-off', tone: 'grey' },
  silent: { icon: 'timer-sand-complete', tone: 'grey' },
};

/** Who was asked to quote and who has answered, and for a buyer the way to ask more. */
export function Invitations({ request, readOnly }: { request: RequestDetail; readOnly?: boolean }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [inviting, setInviting] = useState(false);
  const invitations = currentInvitations(request);
  const asked = invitations.filter(({ status }) => status !== 'revoked');
  const answered = asked.filter(({ status }) => status !== 'invited');
  const canManage = !readOnly && request.quotes.actions.length > 0;
  return (
    <>
      {invitations.length > 0 && (
        <View role="group" aria-label={t('quotes.invited')} className="rounded-card border border-line bg-card px-3.5">
          <SpaceBetween className="pt-3">
            <Text strong colour="ink">
              {t('quotes.invited')}
            </Text>
            {asked.length > 0 && <Note>{t('quotes.answered', { count: answered.length, total: asked.length })}</Note>}
          </SpaceBetween>
          <Divided>
            {invitations.map((invitation) => (
              <InvitationRow
                key={invitation.supplierId}
                request={request}
                invitation={invitation}
                canManage={canManage}
              />
            ))}
          </Divided>
        </View>
      )}
      {canManage && (
        <LinkButton
          icon="email-fast-outline"
          label={invitations.length > 0 ? t('quotes.inviteMore') : t('quotes.invite')}
          disabled={!online}
          onPress={() => setInviting(true)}
        />
      )}
      {inviting && <InviteSheet request={request} onClose={() => setInviting(false)} />}
    </>
  );
}

interface InvitationRowProps {
  request: RequestDetail;
  invitation: InvitationView;
  canManage: boolean;
}

function InvitationRow({ request, invitation, canManage }: InvitationRowProps) {
  const { t } = useTranslation();
  const [menuOpen, setMenuOpen] = useState(false);
  const { id, supplier, status, awaited, replyBy, remindedAt } = invitation;
  const state = stateOf(invitation);
  const undelivered = invitation.live && isUndelivered(invitation);
  const reason =
    status === 'declined' &&
    request.timeline.filter(({ kind, itemId }) => kind === 'quote_declined' && itemId === id).at(-1)?.comment;
  return (
    <View>
      <Row
        title={supplier.name}
        note={dotted(
          awaited && t('quotes.replyByDay', { day: showShortDay(replyBy) }),
          awaited && remindedAt && t('quotes.reminded', { age: showAge(remindedAt) }),
          undelivered && t(`quotes.mailProblems.${invitation.mail === 'failed' ? 'failed' : 'unconfirmed'}`),
          reason && t('common.quoted', { text: reason }),
        )}
        control={
          canManage &&
          status !== 'revoked' && (
            <MoreButton label={t('quotes.actionsFor', { supplier: supplier.name })} onPress={() => setMenuOpen(true)} />
          )
        }
      >
        <Badges className="pt-1">
          <Badge label={t(`quotes.states.${state}`)} {...STATE_ICONS[state]} />
        </Badges>
      </Row>
      {menuOpen && <InvitationMenu request={request} invitation={invitation} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}
