;; The inner loops of `scale.ts`, in WebAssembly for the sake of its vector instructions.
;; After a change, run `npm run build:kernel`.
(module
  (memory (export "memory") 1)

  ;; Turns `count` pixels of four bytes into their luma, a byte each, in place. The weights of a pixel's
  ;; first and third bytes are the halves of `outer`; with `middle`, that of its second, they sum to 256.
  (func (export "toLuma") (param $at i32) (param $count i32) (param $outer i32) (param $middle i32)
    (local $out i32) (local $end i32) (local $left v128) (local $right v128)
    (local $outerWeights v128) (local $middleWeights v128) (local $lowBytes v128) (local $half v128)
    (local.set $out (local.get $at))
    (local.set $end (i32.add (local.get $at) (local.get $count)))
    (local.set $outerWeights (i32x4.splat (local.get $outer)))
    (local.set $middleWeights (i32x4.splat (local.get $middle)))
    (local.set $lowBytes (i16x8.splat (i32.const 255)))
    (local.set $half (i16x8.splat (i32.const 128)))
    (loop $eightPixels
      (local.set $left (v128.load (local.get $at)))
      (local.set $right (v128.load offset=16 (local.get $at)))
      (local.set $left (i16x8.narrow_i32x4_u
        (i32x4.add
          (i32x4.dot_i16x8_s (v128.and (local.get $left) (local.get $lowBytes)) (local.get $outerWeights))
          (i32x4.dot_i16x8_s (i16x8.shr_u (local.get $left) (i32.const 8)) (local.get $middleWeights)))
        (i32x4.add
          (i32x4.dot_i16x8_s (v128.and (local.get $right) (local.get $lowBytes)) (local.get $outerWeights))
          (i32x4.dot_i16x8_s (i16x8.shr_u (local.get $right) (i32.const 8)) (local.get $middleWeights)))))
      (local.set $left (i16x8.shr_u (i16x8.add (local.get $left) (local.get $half)) (i32.const 8)))
      (v128.store64_lane 0 (local.get $out) (i8x16.narrow_i16x8_u (local.get $left) (local.get $left)))
      (local.set $at (i32.add (local.get $at) (i32.const 32)))
      (local.set $out (i32.add (local.get $out) (i32.const 8)))
      (br_if $eightPixels (i32.lt_u (local.get $out) (local.get $end)))))

  ;; Blends `count` rows into one row of 15-bit values at `out`. Their 16-bit weights sum to 256.
  ;; `shift` is how many bits a sample has beyond eight; with any, it takes two bytes.
  (func (export "blendRows")
    (param $rows i32) (param $stride i32) (param $width i32) (param $shift i32)
    (param $weights i32) (param $count i32) (param $out i32)
    (local $x i32) (local $at i32) (local $weightAt i32) (local $weightsEnd i32)
    (local $weight v128) (local $left v128) (local $right v128)
    (local.set $weightsEnd (i32.add (local.get $weights) (i32.shl (local.get $count) (i32.const 1))))
    (loop $sixteenColumns
      (local.set $left (v128.const i64x2 0 0))
      (local.set $right (v128.const i64x2 0 0))
      (local.set $weightAt (local.get $weights))
      (local.set $at (i32.add (local.get $rows)
        (i32.shl (local.get $x) (i32.ne (local.get $shift) (i32.const 0)))))
      (loop $row
        (local.set $weight (v128.load16_splat (local.get $weightAt)))
        (if (result v128 v128) (local.get $shift)
          (then
            (i16x8.shr_u (v128.load (local.get $at)) (local.get $shift))
            (i16x8.shr_u (v128.load offset=16 (local.get $at)) (local.get $shift)))
          (else
            (v128.load8x8_u (local.get $at))
            (v128.load8x8_u offset=8 (local.get $at))))
        (local.set $right (i16x8.add (i16x8.mul (local.get $weight)) (local.get $right)))
        (local.set $left (i16x8.add (i16x8.mul (local.get $weight)) (local.get $left)))
        (local.set $at (i32.add (local.get $at) (local.get $stride)))
        (local.set $weightAt (i32.add (local.get $weightAt) (i32.const 2)))
        (br_if $row (i32.lt_u (local.get $weightAt) (local.get $weightsEnd))))
      (v128.store (local.get $out) (i16x8.shr_u (local.get $left) (i32.const 1)))
      (v128.store offset=16 (local.get $out) (i16x8.shr_u (local.get $right) (i32.const 1)))
      (local.set $out (i32.add (local.get $out) (i32.const 32)))
      (local.set $x (i32.add (local.get $x) (i32.const 16)))
      (br_if $sixteenColumns (i32.lt_u (local.get $x) (local.get $width)))))

  ;; Blends the columns of that row into `width` bytes, `step` apart from `out`. Each has a 32-bit
  ;; address in `starts` and `blocks` times eight 16-bit weights, in which 16384 stands for one.
  (func (export "blendColumns")
    (param $starts i32) (param $weights i32) (param $blocks i32) (param $bias i32)
    (param $out i32) (param $step i32) (param $width i32)
    (local $at i32) (local $blocksLeft i32) (local $sum v128)
    (loop $column
      (local.set $sum (v128.const i64x2 0 0))
      (local.set $at (i32.load (local.get $starts)))
      (local.set $blocksLeft (local.get $blocks))
      (loop $block
        (local.set $sum (i32x4.add (local.get $sum)
          (i32x4.dot_i16x8_s (v128.load (local.get $at)) (v128.load (local.get $weights)))))
        (local.set $at (i32.add (local.get $at) (i32.const 16)))
        (local.set $weights (i32.add (local.get $weights) (i32.const 16)))
        (br_if $block (local.tee $blocksLeft (i32.sub (local.get $blocksLeft) (i32.const 1)))))
      ;; Adds the four lanes: the upper pair to the lower, then those two.
      (local.set $sum (i32x4.add (local.get $sum)
        (i8x16.shuffle 8 9 10 11 12 13 14 15 8 9 10 11 12 13 14 15 (local.get $sum) (local.get $sum))))
      (i32.store8 (local.get $out)
        (i32.shr_u
          (i32.add (local.get $bias)
            (i32.add (i32x4.extract_lane 0 (local.get $sum)) (i32x4.extract_lane 1 (local.get $sum))))
          (i32.const 21)))
      (local.set $starts (i32.add (local.get $starts) (i32.const 4)))
      (local.set $out (i32.add (local.get $out) (local.get $step)))
      (br_if $column (local.tee $width (i32.sub (local.get $width) (i32.const 1)))))))
