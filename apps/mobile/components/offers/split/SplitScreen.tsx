import { groupByBestPrice, previewSplit, type LineView, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useCallback, useMemo, useState } from 'react';
import { availabilityOf } from '@/components/actions/action-availability';
import { ACTIONS } from '@/components/actions/action-table';
import { SubmitControl } from '@/components/form/SubmitControl';
import { ReturnToRequest } from '@/components/requests/ActionForm';
import { RequestScreen } from '@/components/requests/RequestScreen';
import type { ScreenProps } from '@/components/routes';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { ActionBar, FormBody } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Note } from '@/components/ui/Text';
import { PartCard } from './PartCard';
import { showPartName } from './split-labels';
import { groupsOf, idsOf, planAfterMove, type SplitPlan } from './split-plan';
import { SplitSheet } from './SplitSheet';
import { SplitTotal } from './SplitTotal';

export function SplitScreen({ route: { params } }: ScreenProps<'Split'>) {
  return (
    <RequestScreen id={params.id} title={t('action.split.label')}>
      {(request) => <SplitPlanner request={request} byBestPrice={params.by === 'best-price'} />}
    </RequestScreen>
  );
}

const bestPricePlan = ({ lines, offers }: RequestDetail): SplitPlan =>
  groupByBestPrice(lines, offers)
    .slice(1)
    .map(({ lineIds }) => lineIds);

function SplitPlanner({ request, byBestPrice }: { request: RequestDetail; byBestPrice: boolean }) {
  // Until a line is moved by hand, the plan by best price follows the offers as they change.
  const [chosen, setChosen] = useState<SplitPlan | 'best-price'>(byBestPrice ? 'best-price' : []);
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [moving, setMoving] = useState(false);
  const [confirming, setConfirming] = useState<LineView[][]>();
  const [saved, setSaved] = useState(false);

  const best = useMemo(() => bestPricePlan(request), [request]);
  const plan = chosen === 'best-price' ? best : chosen;
  const groups = useMemo(() => groupsOf(request.lines, plan), [request.lines, plan]);
  const { parts } = useMemo(() => previewSplit(request, idsOf(groups)), [request, groups]);
  const ticked = request.lines.map(({ id }) => id).filter((id) => tickedIds.includes(id));
  const isTicked = ({ id }: LineView) => ticked.includes(id);
  const noneStays = groups[0]?.every(isTicked);
  const targets = [...groups.keys()].filter((index) => groups[index]?.filter(isTicked).length !== ticked.length);

  const toggle = useCallback(
    (id: string) => setTickedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])),
    [],
  );

  function choose(next: typeof chosen) {
    setChosen(next);
    setTickedIds([]);
    setMoving(false);
  }
  const moveTo = (target: number) => choose(planAfterMove(groups, ticked, target));

  const allowed = availabilityOf(request, 'split');
  const unplanned = allowed.enabled && groups.length === 1;
  const blocked = noneStays && targets.length === 0;
  return (
    <>
      <FormBody>
        <Note className="px-1">
          {chosen === 'best-price' && !unplanned ? t('split.bestPriceHint') : t('split.hint')}
        </Note>
        {chosen !== 'best-price' && best.length > 0 && (
          <Button look="tint" icon="arrow-down" label={t('split.byBestPrice')} onPress={() => choose('best-price')} />
        )}
        <SplitTotal request={request} parts={parts} />
        {parts.map((part, index) => (
          <PartCard
            key={index}
            name={showPartName(index)}
            part={part}
            lines={groups[index] ?? []}
            ticked={ticked}
            onToggle={toggle}
          />
        ))}
      </FormBody>
      <ActionBar>
        {ticked.length > 0 ? (
          <>
            {blocked && <Note className="text-center">{t('sourcing.oneLineStays')}</Note>}
            <ButtonRow>
              <Button look="quiet" label={t('split.untick')} onPress={() => setTickedIds([])} />
              <Button
                icon="arrow-right"
                label={t('split.move', { count: ticked.length })}
                disabled={blocked}
                onPress={() => (targets.length > 0 ? setMoving(true) : moveTo(groups.length))}
              />
            </ButtonRow>
          </>
        ) : (
          <SubmitControl
            icon={ACTIONS.split.icon}
            label={groups.length > 1 ? t('split.into', { count: groups.length }) : t('action.split.label')}
            availability={unplanned ? { enabled: false, reason: t('sourcing.chooseLines') } : allowed}
            submission={{ run: () => setConfirming(groups), busy: saved, failure: null }}
          />
        )}
      </ActionBar>
      <ReturnToRequest id={request.id} saved={saved} edited={chosen !== 'best-price' && groups.length > 1} />
      {moving && (
        <Sheet title={t('split.move', { count: ticked.length })} onClose={() => setMoving(false)}>
          <Menu>
            {[...targets, groups.length].map((target) => (
              <MenuItem
                key={target}
                icon={target < groups.length ? 'arrow-right' : 'plus'}
                label={target < groups.length ? showPartName(target) : t('split.anotherPart')}
                note={
                  noneStays && target > 0 ? t('sourcing.oneLineStays') : parts[target]?.cheapest?.offer.supplier.name
                }
                disabled={noneStays && target > 0}
                onPress={() => moveTo(target)}
              />
            ))}
          </Menu>
        </Sheet>
      )}
      {confirming && !saved && (
        <SplitSheet
          request={request}
          groups={confirming}
          onSaved={() => setSaved(true)}
          onClose={() => setConfirming(undefined)}
        />
      )}
    </>
  );
}
