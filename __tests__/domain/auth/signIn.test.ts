import { extractSignInCode } from '@/domain/auth/signIn';

it.each(['482913', ' 482 913\n', '482-913', 'Valid for 10 minutes: 482913.'])(
  'extracts the code from %j',
  text => {
    expect(extractSignInCode(text)).toBe('482913');
  }
);
