import Constants from 'expo-constants';
import { useRouter } from 'expo-router';

import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionBlock } from '../../components/ui/SectionBlock';

const TOPICS = [
  { topic: 'method', icon: 'calculator-outline', title: 'How the numbers work' },
  { topic: 'privacy', icon: 'lock-closed-outline', title: 'Privacy' },
  { topic: 'terms', icon: 'document-text-outline', title: 'Terms' },
  { topic: 'credits', icon: 'globe-outline', title: 'Data credits' },
] as const;

export function AboutSection() {
  const router = useRouter();
  return (
    <SectionBlock title="About">
      <ListGroup>
        {TOPICS.map(({ topic, ...rowProps }) => (
          <ListRow key={topic} {...rowProps} onPress={() => router.push(`/about/${topic}`)} />
        ))}
        <ListRow
          icon="information-circle-outline"
          title="Version"
          value={Constants.expoConfig?.version}
        />
      </ListGroup>
    </SectionBlock>
  );
}
