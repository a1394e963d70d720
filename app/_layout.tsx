import type { ErrorBoundaryProps } from 'expo-router';
import { Crashed } from '@/components/system/Crashed';
import { CrashLog } from '@/components/system/CrashLog';
import { Providers } from '@/components/system/Providers';
import { Routes } from '@/components/system/Routes';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <Providers>
      <CrashLog caught={error} />
      <Crashed retry={retry} />
    </Providers>
  );
}

export default function Stampfinch() {
  return (
    <Providers>
      <CrashLog />
      <Routes />
    </Providers>
  );
}
