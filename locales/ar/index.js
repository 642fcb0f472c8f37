import account from './account.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import downloads from './downloads.json' with { type: 'json' };
import errors from './errors.json' with { type: 'json' };
import firstRun from './firstRun.json' with { type: 'json' };
import history from './history.json' with { type: 'json' };
import home from './home.json' with { type: 'json' };
import notifications from './notifications.json' with { type: 'json' };
import options from './options.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import video from './video.json' with { type: 'json' };

export const ar = {
  account,
  common,
  downloads,
  errors,
  firstRun,
  history,
  home,
  notifications,
  options,
  settings,
  video,
};
