import { rateBetween, REVIEW_AGAIN_ABOVE_PERCENT, type RequestDetail, type ReviewView } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { anyOf, showActor } from '@/components/people/person-labels';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { SpaceBetween } from '@/components/ui/Row';
import { ShrinkToFitText } from '@/components/ui/ShrinkToFitText';
import { Note, Text } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { showAmount } from '@/i18n/format';
import { useRates } from '@/queries/company';
import { showReviewName } from './review-labels';

const REVIEW_ICONS = {
  open: { icon: 'clock-outline', tone: 'amber' },
  approved: { icon: 'check', tone: 'green' },
} as const;

/** Tells whether this person can give a review now, themselves or as a deputy. */
function useIsMine(request: RequestDetail) {
  const user = useUser();
  const ids = [user.id, availabilityOf(request, 'approve_review').onBehalfOf?.id];
  return ({ status, reviewers }: ReviewView) => status === 'open' && reviewers.some(({ id }) => ids.includes(id));
}

export function Reviews({ request }: { request: RequestDetail }) {
  const { reviews } = request;
  const given = reviews.filter(({ status }) => status === 'approved').length;
  return (
    <Card className="px-3.5 py-3">
      <View role="group" aria-label={t('reviews.title')} className="gap-2">
        <SpaceBetween className="gap-y-1">
          <Text strong>{t('reviews.title')}</Text>
          <Badge
            {...REVIEW_ICONS[given === reviews.length ? 'approved' : 'open']}
            label={t('reviews.given', { count: given, total: reviews.length })}
          />
        </SpaceBetween>
        {reviews.map((review) => (
          <ReviewRow key={review.ruleId} request={request} review={review} />
        ))}
      </View>
    </Card>
  );
}

/** For the reviewer's sheet: the reviews that their decision settles. */
export function OwnReviews({ request }: { request: RequestDetail }) {
  const isMine = useIsMine(request);
  return request.reviews
    .filter(isMine)
    .map((review) => <ReviewRow key={review.ruleId} request={request} review={review} />);
}

function ReviewRow({ request, review }: { request: RequestDetail; review: ReviewView }) {
  const isMine = useIsMine(request);
  const { status, reviewers, approval } = review;
  const waits = isMine(review)
    ? t('reviews.waitsForYou')
    : t('reviews.waitsFor', { names: anyOf(reviewers.map(({ name }) => name)) });
  return (
    <View className="flex-row gap-3">
      <View className="pt-0.5">
        <IconTile {...REVIEW_ICONS[status]} size={28} />
      </View>
      <View className="flex-1">
        <ShrinkToFitText strong variant="small">
          {showReviewName(review)}
        </ShrinkToFitText>
        <Note variant="caption">
          {status === 'approved' && approval
            ? t(approval.isPreApproval ? 'reviews.preApproved' : 'reviews.approved', whoAndHowMuch(approval))
            : waits}
        </Note>
        {status === 'open' && approval && <AskedAgain approval={approval} request={request} />}
      </View>
    </View>
  );
}

type Approval = NonNullable<ReviewView['approval']>;

const whoAndHowMuch = ({ by, amount, ownAmount = amount }: Approval) => ({
  name: showActor(by.name, by.onBehalfOf),
  amount: showAmount(ownAmount),
});

function AskedAgain({ approval, request }: { approval: Approval; request: RequestDetail }) {
  const { rates } = useRates();
  const comparable = rateBetween(approval.amount.currency, request.total.currency, rates) !== null;
  const risen = request.linked.length > 0 ? 'reviews.askedAgainWithLinked' : 'reviews.askedAgain';
  return (
    <Note variant="caption" colour="amber">
      {comparable
        ? t(risen, { ...whoAndHowMuch(approval), percent: REVIEW_AGAIN_ABOVE_PERCENT })
        : t('reviews.askedAgainWithoutRate', whoAndHowMuch(approval))}
    </Note>
  );
}
