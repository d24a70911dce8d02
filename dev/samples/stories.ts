/**
 * What happened, for each outcome. The quest's first common fear comes true
 * only in `worst`, which is a no. The others say nothing of anyone's manner, so
 * that a sentence about any fear can follow them.
 */
type Story = {
  yes: string[];
  no: string[];
  mixed: string;
  didnt_happen: string;
  worst: string;
};

/** By quest id. */
export const STORIES: Record<string, Story> = {
  'ask-a-friend-for-a-recommendation': {
    yes: [
      'Sent a voice note and got three books back.',
      'He came back within the hour with a podcast.',
      "She's lending me the one she has just finished.",
    ],
    no: [
      "She hasn't watched anything good in months.",
      'He said he only rereads the same three books.',
    ],
    mixed: "He's going to have a think and let me know.",
    didnt_happen: 'Typed it out, deleted it, typed it again, deleted it.',
    worst: 'Sent it yesterday morning. Still nothing.',
  },
  'say-hello-first': {
    yes: [
      'Said morning to the man with the greyhound, and he said it back.',
      'Said hello to the postie, and got a hello back.',
      'Greeted the couple next door, and we did the weather.',
    ],
    no: [
      "She had earphones in and didn't hear.",
      'He was on the phone, as it turned out.',
    ],
    mixed: 'Got a nod from the woman downstairs, but no words.',
    didnt_happen: 'Looked at my phone until he had gone past.',
    worst: 'Said hello on the stairs and he looked right through me.',
  },
  'ask-where-something-is': {
    yes: [
      'Asked for the tahini and was taken to the shelf.',
      'Asked at the library desk. Travel is upstairs now.',
      'Asked for light bulbs. Aisle nine.',
    ],
    no: [
      "It was his first week and he didn't know either.",
      'They have stopped selling it.',
    ],
    mixed: 'Got pointed to roughly the right aisle.',
    didnt_happen: 'Went round the shop twice and left without it.',
    worst: 'The batteries were next to my elbow. He smirked and walked off.',
  },
  'name-your-pick': {
    yes: [
      'Said I wanted Thai, so we had Thai.',
      'Picked the earlier showing, and we went to that.',
      'Said the park rather than the pub, and the park it was.',
    ],
    no: [
      'Said I fancied the comedy, and got outvoted.',
      'Asked for noodles, but she had them yesterday.',
    ],
    mixed: 'We walked my way there and their way back.',
    didnt_happen: '“I don’t mind” was out before I could stop it.',
    worst: 'Said sushi. She pulled a face, and we had pizza.',
  },
  'say-no-thanks-to-an-extra': {
    yes: [
      'Said no to the loyalty card, and she rang up my things.',
      'Said “no, thank you” to a leaflet and kept walking.',
      'Turned down the pastry with my coffee.',
    ],
    no: [
      'He went on with the pitch, so I said it again and walked on.',
      'She offered the sample again, so I said it twice.',
    ],
    mixed: 'Turned down the warranty, but left with the leaflet.',
    didnt_happen: 'I now have another loyalty card.',
    worst: 'He asked why not, twice, with a queue behind me.',
  },
  'ask-to-hear-it-again': {
    yes: [
      'Asked her to say it again, and she did, a bit louder.',
      'Got him to repeat the platform number.',
      'Said the line had dropped, and she went back over it.',
    ],
    no: [
      "He said it wasn't important and moved on.",
      "She had already forgotten what she'd said.",
    ],
    mixed: 'Caught about half of it the second time.',
    didnt_happen: 'Nodded and laughed. No idea what I agreed to.',
    worst: 'She said it again through her teeth, then “oh, forget it”.',
  },
  'ask-what-a-term-means': {
    yes: [
      'Asked what “accrual” means and got it in one sentence.',
      "Finally asked what the Monday report's initials stand for.",
      'Asked what “run rate” is, and she drew me a graph.',
    ],
    no: [
      "He didn't know what it stands for either.",
      'She was on her way to a meeting.',
    ],
    mixed: 'The explanation had two more acronyms in it.',
    didnt_happen: 'Looked it up under the desk instead.',
    worst: 'She said I should really know that by now.',
  },
  'ask-for-a-moment-to-finish': {
    yes: [
      'Asked for five minutes, and he came back in ten.',
      "Said I'd come over after this email, and did.",
      'She waited while I got to the end of the column.',
    ],
    no: [
      "It couldn't wait, as the client was on the line.",
      'He was leaving for a train, so it had to be then.',
    ],
    mixed: 'Asked for five minutes and got about two.',
    didnt_happen: 'Dropped what I was doing, as usual.',
    worst: 'She said “forget it” and stalked off.',
  },
  'ask-for-the-other-table': {
    yes: [
      'Asked for the one by the window, and we got it.',
      'Asked to sit away from the door, and she moved the menus.',
      'Got the sofa at the back.',
      'Asked if we could go outside, and he wiped one down for us.',
    ],
    no: ['The corner table was booked.', 'That section was closed.'],
    mixed: 'We could have the booth, but only for an hour.',
    didnt_happen: 'Sat by the toilets and said it was perfect.',
    worst: 'The server huffed and said that one is for four.',
  },
  'phone-with-one-question': {
    yes: [
      'Rang the pool to ask when it is quiet. Tuesdays, after two.',
      'Rang the hardware shop. They do cut keys.',
      'Asked the cinema about subtitles. Sundays.',
    ],
    no: [
      "Rang the library, and they couldn't tell me over the phone.",
      'The person who would know was at lunch.',
    ],
    mixed: 'The chemist took my number to call back.',
    didnt_happen: 'Hung up on the second ring.',
    worst: 'Went completely blank when they answered, and they rang off.',
  },
  'compliment-a-choice': {
    yes: [
      'Told a woman I liked her green coat. It was her mum’s.',
      "Admired a man's bike, and heard all about it.",
      'Said I liked her bag. She made it herself.',
    ],
    no: [
      'Said I loved that book. He was just getting off the bus.',
      'Said I liked his hat, just as a train came in.',
    ],
    mixed: 'Said I liked her boots, and she said they leak.',
    didnt_happen: 'Admired the scarf in silence for six stops.',
    worst: 'She gave me a wary look and moved her bag.',
  },
  'start-a-little-small-talk': {
    yes: [
      'Asked about his dog, and we talked until the bus came.',
      'Asked what she was knitting. A very long sock.',
      'Chatted to someone at the launderette about the dryers.',
    ],
    no: [
      'Got two sentences in before her phone rang.',
      'Had just got going when his number was called.',
    ],
    mixed: 'A bit about the weather in the queue, then quiet.',
    didnt_happen: 'Had my line ready, and then the lift arrived.',
    worst: 'He said “yep” and turned away.',
  },
  'end-a-chat-first': {
    yes: [
      'Said I was going to head off, and we said goodbye.',
      'Ended the call while I was still enjoying it.',
      'Said it was good to see him, and went.',
    ],
    no: [
      'My aunt began another story, so I had to say it twice.',
      'He followed me to the gate, still talking.',
    ],
    mixed: 'Got away, after promising to ring on Sunday.',
    didnt_happen: 'Invented something in the oven.',
    worst: 'Got a very cold “right, well, bye then”.',
  },
  'ask-a-question-in-a-meeting': {
    yes: [
      'Asked who signs off the budget, and got an answer.',
      'Asked what happens to the old orders. Two others had wondered.',
      'Asked which comes first, and we got it straight.',
    ],
    no: [
      'Asked about the dates, but we were out of time.',
      'Asked about cover in August, and nobody knew.',
    ],
    mixed: 'Got half an answer, with the rest to follow by email.',
    didnt_happen: 'Unmuted, then muted again.',
    worst: 'Was told that we went over that last week.',
  },
  'ask-for-a-second-look': {
    yes: [
      'She read my draft over lunch and found two small things.',
      'He went through my slides and moved one.',
      'Showed her the spreadsheet half done. It adds up.',
    ],
    no: ['He was in meetings all afternoon.', "She said it isn't her area."],
    mixed: 'She only had time for the first page.',
    didnt_happen: 'Kept polishing until everyone had gone home.',
    worst: 'He read one paragraph and told me to start again.',
  },
  'suggest-a-better-time': {
    yes: [
      'Asked for ten instead of half eight, and it was moved.',
      'Offered Wednesday, which suited him better too.',
      'Asked to keep it out of lunch, and she changed it.',
    ],
    no: [
      'It was the only slot when the room was free.',
      'The supplier can only do mornings.',
    ],
    mixed: 'It stays this week, and might move next.',
    didnt_happen: 'Clicked accept and missed lunch.',
    worst: 'Was told that everyone else can make it.',
  },
  'turn-down-an-invitation': {
    yes: [
      'Said no to the quiz, with no excuse, and that was that.',
      "Said I'd sit the karaoke out. She said next time.",
      'Said no to the barbecue the same day I was asked.',
    ],
    no: [
      'She asked twice more. I still said no.',
      'He is keeping a ticket for me anyway.',
    ],
    mixed: 'Out of the dinner, though I said I might do coffee.',
    didnt_happen: 'Said “maybe, I’ll see”. I will not see.',
    worst: 'He said I never come to anything any more.',
  },
  'point-out-a-wrong-order': {
    yes: [
      "Said I'd ordered the soup, and they swapped it.",
      'Said it should have been oat milk, and he made another.',
      "There was an extra drink on the bill, and now there isn't.",
    ],
    no: [
      'They had run out of the one I ordered.',
      "The driver said I'd have to take it up with the shop.",
    ],
    mixed: "They couldn't remake it, but took it off the bill.",
    didnt_happen: 'Ate the mushrooms. I hate mushrooms.',
    worst: 'She insisted that it was what I had asked for.',
  },
  'ask-for-it-back': {
    yes: [
      'Asked for my drill, and he brought it round that evening.',
      'Mentioned the ticket money, and she sent it there and then.',
      'Got my big saucepan back after five months.',
    ],
    no: [
      "She can't pay me back until the end of the month.",
      'He has lost it.',
    ],
    mixed: 'Got two of the three books back.',
    didnt_happen: 'Talked about everything except the money.',
    worst: 'He said it was a bit petty, over twenty quid.',
  },
  'join-a-group-conversation': {
    yes: [
      'Asked to join three people after class, and they made room.',
      'Sat down with the lunch table. The topic was camping.',
      'Went over to the people by the urn, and stayed ten minutes.',
    ],
    no: [
      'They were sorting out something private.',
      'They were just about to leave.',
    ],
    mixed: 'Joined in, but mostly stood and listened.',
    didnt_happen: 'Studied the noticeboard for the whole break.',
    worst: 'They all stopped talking, and waited for me to go.',
  },
  'put-an-idea-forward': {
    yes: [
      "Suggested a shared checklist, and we're trying it for a month.",
      'Suggested doing the rota a week earlier, and we will.',
      'Said the update could be an email. It is now an email.',
    ],
    no: [
      'They tried it last year and it cost too much.',
      "It would need a system that we haven't got.",
    ],
    mixed: "It's on the list for next quarter.",
    didnt_happen: 'Waited for a gap until the meeting ended.',
    worst: 'Total silence, and then the next item.',
  },
  'ask-for-more-time': {
    yes: [
      'Asked for Thursday and got Thursday.',
      "Said Friday was too tight, and it's now Tuesday.",
      'It turns out that nobody needs it until next month.',
    ],
    no: [
      'The date is fixed by the printers.',
      'The client has already been told the date.',
    ],
    mixed: 'Asked for a week and got two days.',
    didnt_happen: 'Stayed until nine to finish it instead.',
    worst: 'She said I need to be more organised.',
  },
  'ask-for-a-day-off': {
    yes: [
      "Asked for Friday, gave no reason, and it's booked.",
      'Booked a Monday to do nothing at all.',
      'Asked for the 14th, and she put it in the calendar.',
    ],
    no: [
      'Two people are already off that day.',
      "That's the day of the audit.",
    ],
    mixed: 'I can have the afternoon.',
    didnt_happen: 'Got to her desk and asked about the printer.',
    worst: 'Got the speech about how stretched we all are.',
  },
  'ask-for-real-help': {
    yes: [
      "Asked my brother to help with the move, and he's coming.",
      'A friend is coming to the hospital appointment with me.',
      'We did the tax form together at her kitchen table.',
    ],
    no: ["She's away that weekend.", 'He has done his back in.'],
    mixed: 'He can do the forms with me, but not the appointment.',
    didnt_happen: 'She asked how it was going and I said fine.',
    worst: 'He said most people manage that by themselves.',
  },
  'ask-to-share-the-load': {
    yes: [
      'My flatmate is taking over the bins.',
      'My sister will organise the next family lunch.',
      'Someone else is doing the big shop this week.',
    ],
    no: ['Not while she is on nights.', "He can't until his exams are over."],
    mixed: 'We are taking turns at the washing-up, in theory.',
    didnt_happen: 'Did the washing-up loudly instead.',
    worst: 'Got a full list of everything she does round here.',
  },
  'decline-an-extra-task': {
    yes: [
      "Said I hadn't room for the report, and it went to someone else.",
      "Said no to Saturday's shift, and she crossed me off.",
      'Turned down organising the leaving do.',
    ],
    no: [
      'It turned out not to be optional, so something else will wait.',
      'There is nobody else who knows the system.',
    ],
    mixed: "I'm doing the figures, but not the slides.",
    didnt_happen: 'Heard myself say “no problem”.',
    worst: 'He said he needs team players at the moment.',
  },
  'question-a-plan': {
    yes: [
      "Said the launch looked too early, and she's moving it.",
      "Said that we'd be short on the Friday, and he added someone.",
      "Raised the delivery times. She hadn't known.",
    ],
    no: [
      'He heard me out, and the plan stands.',
      'The contract is already signed.',
    ],
    mixed: "She'll look at it again after the trial.",
    didnt_happen: 'Said “sounds good” along with everyone else.',
    worst: "Was told that it isn't really my call.",
  },
  'ask-for-the-opportunity': {
    yes: [
      "Asked to run the next workshop, and it's mine.",
      "Said I'd like the new account, and I'm on it.",
      'Asked to train the new starter. I begin on Monday.',
    ],
    no: [
      'It had already been promised to someone else.',
      'It has to go to someone in the other office.',
    ],
    mixed: 'I can shadow this one, and maybe lead the next.',
    didnt_happen: 'They asked for volunteers and I looked at my notes.',
    worst: "She said I'm a long way off that.",
  },
};
