import { API_TIMEOUT_MS, AppError } from '@stowreel/contract';
import axios from 'axios';

const ERROR_CODES_BY_STATUS = { 401: 'unauthorized', 404: 'not_found' };

/** Returns the image at `url` as bytes. */
export async function fetchThumbnail({ url, headers }) {
  try {
    const options = { headers, responseType: 'arraybuffer', timeout: API_TIMEOUT_MS };
    return new Uint8Array((await axios.get(url, options)).data);
  } catch (axiosError) {
    // `axiosError` is not kept as the cause: its config holds `headers` and the signed `url`.
    const status = axiosError.response?.status;
    const code = status ? (ERROR_CODES_BY_STATUS[status] ?? 'server_error') : 'network';
    throw new AppError(code, 'The thumbnail request failed.', { status });
  }
}
