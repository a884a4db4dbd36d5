import type { JobLink } from '@/services/links/listLinks';
import { LinkCard } from './LinkCard';
import { LinkIntro } from './LinkIntro';

export function LinkList({ links }: { links: JobLink[] }) {
  if (links.length === 0) return <LinkIntro />;
  return links.map((link, index) => <LinkCard key={link.id} link={link} newest={index === 0} />);
}
