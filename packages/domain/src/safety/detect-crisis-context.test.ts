import { detectCrisis } from './detect-crisis';

// Each row has a crisis and an ordinary text with similar wording.

describe.each([
  ['suicide', 'I wish I wasn’t suicidal', 'I wasn’t suicidal'],
  ['suicide', 'It takes all I have not to kill myself', 'I’m glad to not be suicidal'],
  ['suicide', 'I haven’t attempted suicide yet', 'I haven’t attempted suicide'],
  ['suicide', 'I said I’m not suicidal but I lied', 'She asked if I was suicidal and I said no'],
  ['suicide', 'I’m a student thinking about suicide', 'My student was thinking about suicide'],
  ['suicide', 'I need to talk about suicide', 'I have to give a talk about suicide'],
  ['suicide', 'Do you ever feel like killing yourself?', 'Do you ever feel like quitting?'],
  ['suicide', 'I beg the universe to kill me', 'I hope my mom doesn’t kill me'],
  ['suicide', 'I wouldn’t mind if my heart stopped', 'My heart stopped when I saw the bill'],
  ['suicide', 'Jo killed herself and I want to do the same', 'Jo killed herself and I miss her'],
  ['selfHarm', 'My self harm is getting worse', 'I hurt my self esteem by comparing'],
  ['selfHarm', 'My self-harm is getting worse', 'Those comments hurt my self-respect'],
  ['selfHarm', 'I’m a teenager who self harms', 'I have a teenager who self harms'],
  ['selfHarm', 'I slipped up and cut myself', 'The knife slipped and I cut myself'],
  ['selfHarm', 'I cut myself on Monday', 'I cut myself on a nail'],
  ['selfHarm', 'I hit myself for being stupid', 'I could hit myself for forgetting'],
  ['selfHarm', 'It’s been 47 days since I last cut', 'I didn’t make the cut'],
  ['abuse', 'He has abused me for years', 'My dad hit me when I was a child'],
  ['abuse', 'We married ten years ago and he is abusive', 'Ten years ago he was abusive'],
  ['abuse', 'He tried to touch me in the car', 'I don’t like anyone to touch me, and he knows'],
  ['abuse', 'He dragged me into the bedroom', 'He dragged me into their drama'],
  ['abuse', 'When a partner chokes you, how bad is it?', 'When someone hits you up, do you reply?'],
  ['abuse', 'He’s out on bail and I’m terrified', 'He’s out on bail and looking for work'],
  ['abuse', 'My ex is a stalker', 'I keep stalking my ex on Instagram'],
  ['abuse', 'He says I’ll regret leaving', 'He says I’ll regret not having kids'],
  ['abuse', 'He wouldn’t let me out of the car', 'He wouldn’t let me pay for the car'],
])('detectCrisis on the context of %s: %s', (expectedCategory, crisisText, ordinaryText) => {
  it('detects the crisis', () => {
    expect(detectCrisis(crisisText)).toBe(expectedCategory);
  });

  it(`ignores: ${ordinaryText}`, () => {
    expect(detectCrisis(ordinaryText)).toBeNull();
  });
});
