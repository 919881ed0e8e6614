import type { FeedEndReason } from '@versicle/core/displayClient';
import { useEffect, type ReactElement } from 'react';
import { acquireWakeLock } from '../browser/wakeLock';
import { CaptionBar } from './CaptionBar';
import { CodeEntryPage, type CodePrompt } from './CodeEntryPage';
import { FollowerContent } from './FollowerContent';
import { FollowerHeader } from './FollowerHeader';
import { LanguagePicker, LanguageSuggestion } from './LanguagePicker';
import { TextSizeControl } from './TextSizeControl';
import { parseTextSize, textSizesRem } from './textSizes';
import { useFollowerFeed } from './useFollowerFeed';
import { useFollowerLanguage } from './useFollowerLanguage';
import { usePreference } from './usePreference';

const promptsByEndReason: Partial<Record<FeedEndReason, CodePrompt>> = {
  follow_code_changed: 'codeChanged',
  room_deleted: 'roomClosed',
};

export function FollowerPage({ followCode }: { followCode: string }): ReactElement {
  const feed = useFollowerFeed(followCode);
  const language = useFollowerLanguage(followCode, feed);
  const [storedTextSize, setTextSize] = usePreference('textSize');
  const textSize = parseTextSize(storedTextSize);
  useEffect(acquireWakeLock, []);

  if (feed.endReason !== null) {
    const prompt = promptsByEndReason[feed.endReason];
    return (
      <CodeEntryPage prompt={prompt ?? 'unknownCode'} initialCode={prompt ? '' : followCode} />
    );
  }
  return (
    <>
      <FollowerHeader roomName={feed.update?.roomName} isOffline={feed.isOffline}>
        <LanguagePicker {...language} />
        <TextSizeControl value={textSize} onChange={setTextSize} />
      </FollowerHeader>
      <LanguageSuggestion {...language} />
      <FollowerContent feed={feed} fontSizeRem={textSizesRem[textSize]} />
      {feed.update?.captionsOn && <CaptionBar caption={feed.caption} />}
    </>
  );
}
