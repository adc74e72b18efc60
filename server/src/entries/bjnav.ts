#!/usr/bin/env node
import { program } from '../cli/program';
import { InputError } from '../inputError';

// A reader such as `head` may stop before we do.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  await program.parseAsync();
} catch (error) {
  // A failed system call, such as a write to a full or read-only disk, is the operator's to mend too.
  if (!(error instanceof InputError || (error instanceof Error && 'syscall' in error))) throw error;
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
