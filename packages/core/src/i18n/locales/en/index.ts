import account from './account';
import captions from './captions';
import common from './common';
import displays from './displays';
import errors from './errors';
import songImport from './import';
import library from './library';
import live from './live';
import media from './media';
import output from './output';
import pads from './pads';
import panel from './panel';
import playlists from './playlists';
import report from './report';
import rooms from './rooms';
import setlist from './setlist';
import share from './share';
import songEditor from './songEditor';
import styles from './styles';
import sync from './sync';
import team from './team';
import timers from './timers';
import translation from './translation';
import welcome from './welcome';

export default {
  account,
  captions,
  common,
  displays,
  errors,
  import: songImport,
  library,
  live,
  media,
  output,
  pads,
  panel,
  playlists,
  report,
  rooms,
  setlist,
  share,
  songEditor,
  styles,
  sync,
  team,
  timers,
  translation,
  welcome,
};
