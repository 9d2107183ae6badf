import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAppScope } from '@/contexts/ScopeContext';
import {
  requestSignInCode,
  verifySignInCode,
} from '@/services/auth/session.service';
import type { ApiSchemas } from '@/types/api';
import { useLanguage } from '../useLanguage';

export function useRequestSignInCode(): UseMutationResult<
  ApiSchemas['SignInCodeResponse'],
  Error,
  string
> {
  const scope = useAppScope();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email: string) => requestSignInCode(scope, email, language),
  });
}

export function useVerifySignInCode(
  email: string
): UseMutationResult<void, Error, string> {
  const scope = useAppScope();
  return useMutation({
    mutationFn: (code: string) => verifySignInCode(scope, { email, code }),
  });
}
