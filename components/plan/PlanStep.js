import { usePlan } from '../../hooks/usePlan.js';
import DoubleTapGuard from '../ui/DoubleTapGuard.js';
import Text from '../ui/Text.js';
import Cautions from './Cautions.js';
import HeldBackCard from './HeldBackCard.js';
import { ChangedFindingsOffer, PreviousPlanOffer } from './PlanOffers.js';
import PostCareCard from './PostCareCard.js';
import ProductsCard from './ProductsCard.js';
import TreatmentCard from './TreatmentCard.js';

export default function PlanStep({ client, visit, previousVisit, editor }) {
  const { cautions, ...analysis } = usePlan(client, visit);
  const { modalities, products } = analysis.plan;
  const planProps = { ...analysis, onChange: editor.savePlan };
  return (
    <DoubleTapGuard contentKey={JSON.stringify([modalities, products])}>
      <Text variant="caption">
        {visit.session.skinType
          ? 'Suggested from your findings by a fixed set of rules. Change anything you like.'
          : 'Suggestions appear once you pick a skin type and rate the conditions.'}
      </Text>
      <Cautions cautions={cautions} />
      {previousVisit?.plan && (
        <PreviousPlanOffer {...planProps} visit={visit} previousVisit={previousVisit} />
      )}
      <ChangedFindingsOffer {...planProps} />
      <TreatmentCard {...planProps} />
      <HeldBackCard {...planProps} />
      <ProductsCard {...planProps} allergies={client.allergies} />
      <PostCareCard {...planProps} />
    </DoubleTapGuard>
  );
}
