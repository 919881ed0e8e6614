// These predicates decide whether a line may leave the lyrics. In doubt it stays, where the preview shows it.

const BAND_DIRECTION =
  /\b(?:piano|keys|organ|guitars?|bass|drums?|band|vocals?|solo|riff|tab|pads?|synth|strings|acoustic|a ?capp?ella|unison|harmony|build|break|all in|fade|tacet|rit|slow(?:ly|er)?|soft(?:ly|er)|quiet(?:ly|er)|bars?|twice|times|repeat|modulat\w+|key|capo|tempo|inst\w*|optional|spoken|leader|ladies|choir|verse|chorus|bridge)\b|\d/i;
const CREDIT_MARK =
  /\b\d{4}\b|\||\b(?:admin|publishing|arr|feat|trad|traditional|anon|anonymous|tr)\b/i;
const PUBLISHER_NAME = /\S (?:Music|Songs)\b|\.com\b/;
const NAME_SEPARATOR = /[,;&/]| (?:and|und|et|y|e|[-–]) /;
const NAME_PARTICLE = /^(?:of|the|for|by|d[aeiou]s?|del|la|v[ao]n|[dt]e[nr])$/;
const MAX_NAME_WORD_COUNT = 4;

/** Whether `text` addresses the musicians, as "Piano only" and "Last time slower" do. */
export function isBandDirection(text: string): boolean {
  return BAND_DIRECTION.test(text);
}

/** Whether `line` can name writers or publishers. Names are capitalised, and sentences are not. */
export function isCreditLine(line: string): boolean {
  if (CREDIT_MARK.test(line) || PUBLISHER_NAME.test(line)) {
    return true;
  }
  const names = line.replace(/\([^()]*\)/g, '').split(NAME_SEPARATOR);
  return names.every(name => {
    const words = name.split(' ').filter(word => word !== '' && !NAME_PARTICLE.test(word));
    return (
      words.length <= MAX_NAME_WORD_COUNT && !words.some(word => /^\p{Ll}\P{Lu}*$/u.test(word))
    );
  });
}
