import type { Readings } from './reading.ts';

export const en: Readings = {
  openness: {
    low: {
      headline: 'Practical and down to earth',
      clause: 'trusts proven methods',
      atWork:
        'Prefers what has been shown to work, and would rather master one way of doing a job than keep trying others. Accepts a change once its use is clear.',
      strengths: 'Consistent results, respect for standards, and patience with routine.',
      watch: 'A new tool or process may take longer to settle. A reason and a hands-on example help.',
      thrives: 'Work with clear procedures, where doing it the same way every time is what counts.',
      questions: [
        'Tell me about a task that you came to master by doing it many times. What do you notice that a beginner would miss?',
        'Think of the last time a tool or a process changed at work. How did you adapt, and what helped?',
      ],
    },
    middle: {
      headline: 'Open to what proves useful',
      atWork:
        'Is comfortable with routine and takes up a new idea when it solves a real problem. Tends to improve things a step at a time.',
      strengths:
        'Turns other people’s ideas into practice, and tells a useful change from a passing fashion.',
      watch: 'May wait for someone else to propose a change. Asking for an opinion brings ideas out.',
      thrives: 'Work with a steady base and the occasional new project.',
      questions: [
        'Tell me about a small improvement that you made to a routine. Where did the idea come from?',
        'When did you last have to choose between the usual way and a new one? How did you decide?',
      ],
    },
    high: {
      headline: 'Curious and inventive',
      clause: 'looks for new ways of doing things',
      atWork:
        'Asks why things are done as they are, learns for the pleasure of it, and enjoys problems that have no ready answer.',
      strengths: 'Brings ideas, welcomes change, and makes connections between different areas.',
      watch:
        'Long stretches of routine can wear thin, and a new idea may pull attention from the current one.',
      thrives: 'Work with variety, room to experiment and something left to learn.',
      questions: [
        'Tell me about an idea of yours that was put into practice. What did it take, and what changed?',
        'Describe a time when your work was very repetitive. How did you keep up the quality?',
      ],
    },
  },
  conscientiousness: {
    low: {
      headline: 'Flexible and spontaneous',
      clause: 'prefers improvising to planning',
      atWork:
        'Gets going without much of a plan and adjusts along the way. Responds to what is urgent now more than to a list.',
      strengths: 'Changes course easily, and copes when instructions are incomplete.',
      watch: 'Details and distant deadlines can slip. Short goals and a checklist help.',
      thrives: 'Fast-moving work with short tasks and results that show at once.',
      questions: [
        'Tell me about a day when the plan fell apart and you had to improvise. What did you do?',
        'Think of a week with several deadlines. How did you keep track, and did anything slip?',
      ],
    },
    middle: {
      headline: 'Organised where it matters',
      atWork:
        'Plans the important tasks and handles the rest as it comes. Matches the level of care to what is at stake.',
      strengths: 'Balances quality with speed, and follows a process without being trapped by it.',
      watch: 'In busy periods the less interesting tasks may wait. Agreed priorities help.',
      thrives: 'Work with clear goals and freedom in how to reach them.',
      questions: [
        'Give me an example of a task that you checked twice, and one where good enough was enough. Why the difference?',
        'Tell me about a time when there was more to do than time to do it. What did you leave for later?',
      ],
    },
    high: {
      headline: 'Methodical and thorough',
      clause: 'sees a plan through to the end',
      atWork:
        'Plans before starting, keeps things in order and checks the result. Treats a deadline as a promise.',
      strengths: 'Dependable delivery, an eye for detail, and little need for supervision.',
      watch: 'May spend too long perfecting, or find it hard to delegate and to drop a plan.',
      thrives: 'Work where precision and deadlines matter and a mistake is costly.',
      questions: [
        'Walk me through a demanding piece of work that you organised from start to finish.',
        'Tell me about a time when you had to hand in something less polished than you wanted. How did you handle it?',
      ],
    },
  },
  extraversion: {
    low: {
      headline: 'Reserved and focused',
      clause: 'works best in quiet surroundings',
      atWork:
        'Listens first and speaks after thinking. Prefers a conversation with one person to a large meeting, and recharges in quiet.',
      strengths: 'Long concentration, careful listening, and independence.',
      watch: 'Good ideas may go unheard in a loud group. An agenda in advance, or a direct question, helps.',
      thrives: 'Work with uninterrupted time, in a small team or behind the scenes.',
      questions: [
        'Tell me about something that you achieved by working on your own for a long stretch.',
        'Describe a time when you saw something that the group had missed. How did you make yourself heard?',
      ],
    },
    middle: {
      headline: 'At ease in company or alone',
      atWork:
        'Joins in when there is something to add and is just as content working alone. Adjusts to the people around.',
      strengths: 'Both speaks and listens, and gets on with quiet and talkative colleagues alike.',
      watch: 'Weeks of nothing but people, or of none, can be tiring.',
      thrives: 'Work that alternates contact with people and individual tasks.',
      questions: [
        'Tell me about a time when you stepped forward in a group, and one when you chose to step back.',
        'Think of a really good day at work. How much of it was spent with people, and how much alone?',
      ],
    },
    high: {
      headline: 'Outgoing and expressive',
      clause: 'draws energy from people',
      atWork:
        'Starts conversations, thinks aloud and readily takes the floor. A busy place is a source of energy.',
      strengths: 'Builds relationships quickly, lifts a group, and speaks well in public.',
      watch: 'May take up the room that quieter colleagues need, or lose steam when working alone for long.',
      thrives: 'Work with customers, teams and frequent conversation.',
      questions: [
        'Tell me about a time when you won over a customer or a group that you had just met.',
        'Describe working with someone very quiet. How did you find out what they thought?',
      ],
    },
  },
  agreeableness: {
    low: {
      headline: 'Direct and questioning',
      clause: 'defends a position frankly',
      atWork:
        'Says things plainly, questions before agreeing, and does not avoid a debate. Puts the result ahead of pleasing people.',
      strengths: 'Negotiates firmly, names problems early, and can take an unpopular decision.',
      watch: 'Frankness can come across as harshness. Hearing the other side first makes it land better.',
      thrives: 'Work that calls for negotiating, inspecting or saying no, in a team that values candour.',
      questions: [
        'Tell me about a time when you held a position that nobody else shared. How did it end?',
        'Describe a time when something you said went down badly with a colleague. What did you do next?',
      ],
    },
    middle: {
      headline: 'Cooperative, with limits',
      atWork:
        'Helps willingly and looks for agreement, but disagrees when the matter is worth it. Trust is built over time.',
      strengths: 'Gives honest feedback with tact, and weighs people and results together.',
      watch: 'May hesitate between giving way and insisting when roles are unclear.',
      thrives: 'Work between different interests, such as those of customers, suppliers and other teams.',
      questions: [
        'Tell me about an agreement that you helped two sides to reach.',
        'Think of a recent disagreement at work. How did you decide whether to give way or to insist?',
      ],
    },
    high: {
      headline: 'Warm and cooperative',
      clause: 'puts the team first',
      atWork:
        'Notices who needs a hand, assumes good intentions, and looks for the solution that suits everyone.',
      strengths: 'Earns trust, calms conflicts, and is patient with customers and newcomers.',
      watch: 'May take on too much, or hold back a disagreement to keep the peace.',
      thrives: 'Work that involves serving, teaching or caring, in a team with shared goals.',
      questions: [
        'Tell me about a time when you helped a colleague or a customer through a difficult moment.',
        'Describe a time when you had to say no, or to give unwelcome news. How did you go about it?',
      ],
    },
  },
  stability: {
    low: {
      headline: 'Alert and responsive',
      clause: 'stays alert to what could go wrong',
      atWork:
        'Takes work to heart, and feels deadlines, criticism and surprises keenly. Often sees a risk before others do.',
      strengths: 'Prepares well, spots problems early, and notices the mood of a team.',
      watch: 'Constant pressure is draining. Clear expectations and specific, respectful feedback help.',
      thrives: 'Work with a predictable pace and an approachable manager, where caution is valued.',
      questions: [
        'Tell me about a problem that you saw coming before anyone else. What did you do?',
        'Think of a very busy period at work. What helped you to get through it, and what could a manager do to help?',
      ],
    },
    middle: {
      headline: 'Steady on most days',
      atWork:
        'Handles ordinary pressure well. Feels the harder moments, and is back in rhythm after a pause.',
      strengths: 'Takes a problem seriously without being carried away by it.',
      watch: 'Several hard weeks in a row can add up unnoticed. Regular conversations help.',
      thrives: 'Work where busy peaks are followed by time to recover.',
      questions: [
        'Tell me about something unexpected that you handled well at work.',
        'Describe some feedback that was hard to hear. What did you do with it?',
      ],
    },
    high: {
      headline: 'Calm under pressure',
      clause: 'keeps calm under pressure',
      atWork:
        'Keeps a clear head when things go wrong, takes criticism as information, and moves on quickly from a setback.',
      strengths: 'Decides well in urgent moments, and steadies the people around.',
      watch:
        'Calm can be mistaken for indifference, and a real risk or a colleague’s worry may be played down.',
      thrives: 'Work with urgent calls, complaints or frequent surprises.',
      questions: [
        'Tell me about the most pressured moment that you have had at work. What did you do first?',
        'Describe a time when a colleague was far more worried than you were. How did you respond, and who was right?',
      ],
    },
  },
};
