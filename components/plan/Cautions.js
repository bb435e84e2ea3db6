import Banner from '../ui/Banner.js';

export default function Cautions({ cautions }) {
  if (cautions.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={cautions.length === 1 ? 'Caution' : 'Cautions'}
      message={cautions}
    />
  );
}
