// Tracks where a form's fields are on screen, to scroll to an invalid one and to move focus to the next.
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {spacing} from '~theme';

function createFieldRegistry() {
  const fieldsByName = new Map();
  const scrollRef = {current: null};
  const contentRef = {current: null};

  const measureField = field =>
    new Promise(resolve => {
      field.containerRef.current.measureLayout(
        contentRef.current,
        (x, y) => resolve({...field, x, y}),
        // A field inside a sheet is not a descendant of the form's content.
        () => resolve({...field, x: 0, y: 0}),
      );
    });

  async function sortByPosition(fields) {
    const measuredFields = await Promise.all(fields.map(measureField));
    return measuredFields.sort(
      (first, second) => first.y - second.y || first.x - second.x,
    );
  }

  return {
    scrollRef,
    contentRef,

    /** `field` is {name, containerRef, inputRef}. Returns the function that unregisters it. */
    registerField(field) {
      fieldsByName.set(field.name, field);
      return () => fieldsByName.delete(field.name);
    },

    /** Scrolls to the topmost of the named fields. Returns false when the form shows none of them. */
    scrollToFirstField(names) {
      const fields = names.map(name => fieldsByName.get(name)).filter(Boolean);
      sortByPosition(fields).then(([first]) => {
        scrollRef.current?.scrollTo({
          y: Math.max((first?.y ?? 0) - spacing.xxl, 0),
        });
      });
      return fields.length > 0;
    },

    async focusNextField(name) {
      const inputs = await sortByPosition(
        [...fieldsByName.values()].filter(field => field.inputRef.current),
      );
      const next = inputs[inputs.findIndex(field => field.name === name) + 1];
      if (next) {
        next.inputRef.current?.focus();
      } else {
        Keyboard.dismiss();
      }
    },
  };
}

const useFieldRegistry = () => useState(createFieldRegistry)[0];

export default useFieldRegistry;
