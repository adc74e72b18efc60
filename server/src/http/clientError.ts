import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError } from 'fastify';
import { codeForStatus } from './errors';

const STATUS_BY_CODE: Partial<Record<string, number>> = { ERR_HTTP_REQUEST_TIMEOUT: 408, HPE_HEADER_OVERFLOW: 431 };

/** Answers what Node's HTTP parser refuses, such as an over-long address, in the shape of every other error. */
export function refuseUnreadableRequest(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const status = STATUS_BY_CODE[error.code] ?? 400;
    const body = JSON.stringify({ code: codeForStatus(status), message: STATUS_CODES[status] });
    const headers = `Connection: close\r\nContent-Type: application/json\r\nContent-Length: ${body.length}`;
    socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`);
  }
  socket.destroy();
}
