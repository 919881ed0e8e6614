import '@fontsource/bricolage-grotesque/500.css';
import '@fontsource/bricolage-grotesque/700.css';
import '@fontsource/martian-mono/600.css';
import { normalizeCode } from '@versicle/core/output';
import { renderOutputPage } from '../output/renderOutputPage';
import { CodeEntryPage } from './CodeEntryPage';
import './follower.css';
import { FollowerPage } from './FollowerPage';

const followCode = normalizeCode(location.pathname.split('/')[2] ?? '');

renderOutputPage(
  followCode ? <FollowerPage followCode={followCode} /> : <CodeEntryPage prompt="initial" />,
);
