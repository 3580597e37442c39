import type { Request } from 'express';

export function getBearerToken(request: Request): string | undefined {
  return request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
}
