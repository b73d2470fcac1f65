import { z } from 'zod';

/** A setting that holds a path and parses to the result of `readContent(path)`, which may throw. */
export function definePathSetting<Content>(
  description: string,
  readContent: (path: string) => Content,
) {
  return z.string().transform((path, context) => {
    try {
      return readContent(path);
    } catch {
      context.addIssue(`must be the path of ${description}; received ${path}`);
      return z.NEVER;
    }
  });
}
