// Loaded with --import. Node throws like this when the user id has no entry in /etc/passwd.
import { syncBuiltinESMExports } from 'node:module';
import os from 'node:os';

os.userInfo = () => {
  throw new Error('uv_os_get_passwd returned ENOENT');
};
syncBuiltinESMExports();
