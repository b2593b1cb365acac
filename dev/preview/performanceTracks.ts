// With console.timeStamp, React's development build diffs props on every render, which doubles render time.
Object.assign(console, { timeStamp: undefined });
