/** Runs `check` until it stops throwing, for what happens in the background. */
export async function eventually(check) {
  for (let triesLeft = 150; ; triesLeft -= 1) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) throw error;
      await new Promise((resume) => setTimeout(resume, 100));
    }
  }
}
